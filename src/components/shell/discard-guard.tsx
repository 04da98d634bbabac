import { useNavigation } from 'expo-router';
import type { NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { useSheet } from '@/ui/use-sheet';
import { useLeaveGuard } from './use-leave-guard';

interface DiscardGuardProps {
  /** To leave after saving, navigate in an effect that runs once this is false. */
  hasUnsavedChanges: boolean;
  title: string;
  message: string;
  /** Called when the user confirms, before the screen closes. */
  onDiscard?: () => void;
}

/** Asks before the back button, the back gesture or the header closes a screen with unsaved input. */
export function DiscardGuard({
  hasUnsavedChanges,
  title,
  message,
  onDiscard,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useLeaveGuard(hasUnsavedChanges, (action) => {
    setBlockedAction(action);
    sheet.open();
  });

  function discardChanges(): void {
    onDiscard?.();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      sheet={sheet}
      title={title}
      message={message}
      confirmLabel={t('common.discard')}
      isDestructive
      onConfirm={discardChanges}
    />
  );
}
