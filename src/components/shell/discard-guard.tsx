import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { useSheet } from '@/ui/use-sheet';

interface DiscardGuardProps {
  /** To leave after saving, navigate in an effect that runs once this is false. */
  hasUnsavedChanges: boolean;
  title: string;
  message: string;
}

/** Asks before the back button, the back gesture or the header closes a screen with unsaved input. */
export function DiscardGuard({
  hasUnsavedChanges,
  title,
  message,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    // Only a sign-out resets the routes, and the input must not stay on screen after it.
    if (data.action.type === 'RESET') {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
      sheet.open();
    }
  });

  return (
    <ConfirmSheet
      sheet={sheet}
      title={title}
      message={message}
      confirmLabel={t('common.discard')}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
