import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import { LIMITS } from '@/domain/limits';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { closeScreen } from '@/ui/screen-header';
import { useSheet } from '@/ui/use-sheet';

export interface DeletionTarget {
  id: string;
  name: string;
  isProject?: boolean;
  isPermanent?: boolean;
  /** Set when the current screen shows the record, and so must close with it. */
  closesScreen?: boolean;
}

interface DeletionPrompt {
  requestDeletion: (target: DeletionTarget) => void;
  /** Render this once in the screen. */
  confirmationSheet: ReactElement;
}

export function useDeletionPrompt(): DeletionPrompt {
  const { t } = useTranslation();
  const { records } = useServices();
  const sheet = useSheet();
  const [target, setTarget] = useState<DeletionTarget | null>(null);
  const { mutate: deleteTarget } = useMutation({
    mutationFn: ({ id, closesScreen }: DeletionTarget) => {
      if (closesScreen) {
        closeScreen();
      }
      return records.deleteRecord(id);
    },
  });
  const messageKey = target?.isProject
    ? 'deletion.confirmProjectMessage'
    : 'deletion.confirmMessage';
  return {
    requestDeletion: (nextTarget) => {
      setTarget(nextTarget);
      sheet.open();
    },
    confirmationSheet: (
      <ConfirmSheet
        sheet={sheet}
        title={t('deletion.confirmTitle', { name: target?.name })}
        message={
          target?.isPermanent
            ? t('deletion.confirmPermanentMessage')
            : t(messageKey, { days: LIMITS.restoreDays })
        }
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => target && deleteTarget(target)}
      />
    ),
  };
}
