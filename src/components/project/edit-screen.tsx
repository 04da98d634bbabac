import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { DiscardGuard } from '../shell/discard-guard';

interface EditScreenProps {
  title: string;
  subtitle?: string;
  hasChanges: boolean;
  saving: { isPending: boolean; isSuccess: boolean };
  onSave: () => void;
  children: ReactNode;
}

/** A form with Save. It closes once `saving` succeeds, and asks before changes are discarded. */
export function EditScreen({
  hasChanges,
  saving: { isPending, isSuccess },
  onSave,
  children,
  ...headerProps
}: EditScreenProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    if (isSuccess) {
      closeScreen();
    }
  }, [isSuccess]);
  return (
    <Screen
      {...headerProps}
      kind="modal"
      footer={<Button label={t('common.save')} isBusy={isPending || isSuccess} onPress={onSave} />}
    >
      {children}
      <DiscardGuard
        hasUnsavedChanges={hasChanges && !isSuccess}
        title={t('unsavedChanges.title')}
        message={t('common.unsavedChanges')}
      />
    </Screen>
  );
}
