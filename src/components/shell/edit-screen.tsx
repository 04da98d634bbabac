import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SaveTarget } from '@/application/project/use-save-target';
import { Button, type ButtonProps } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { closeScreen, type ScreenHeaderProps } from '@/ui/screen-header';
import { DiscardGuard } from './discard-guard';
import { SaveTargetLabel } from './save-target-label';

interface EditScreenProps extends ScreenHeaderProps {
  hasChanges: boolean;
  saving: { isPending: boolean; isSuccess: boolean };
  /** The project that is named above Save. */
  target?: SaveTarget;
  saveButtonProps?: Pick<ButtonProps, 'isLarge' | 'isDisabled'>;
  onSave: () => void;
  children: ReactNode;
}

/** A form with Save. It closes once `saving` succeeds, and asks before changes are discarded. */
export function EditScreen({
  hasChanges,
  saving: { isPending, isSuccess },
  target,
  saveButtonProps,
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
      footer={
        <>
          {target && <SaveTargetLabel target={target} />}
          <Button
            {...saveButtonProps}
            label={t('common.save')}
            isBusy={isPending || isSuccess}
            onPress={onSave}
          />
        </>
      }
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
