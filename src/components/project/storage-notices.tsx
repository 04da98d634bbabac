import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/application/core/use-services';
import { useProjectQuery } from '@/application/project/use-project-query';
import { hasErrorCode } from '@/domain/errors/app-error';
import { RECORD_TYPES } from '@/domain/records/records';
import { translateError } from '@/i18n/translate-error';
import { LinkButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ExpiredSignInNotice } from '../account/expired-sign-in-notice';

/** The sync and storage problems that only the user can resolve. */
export function StorageNotices(): ReactElement {
  const { t } = useTranslation();
  const { sync, records } = useServices();
  const syncError = useStore(sync, ({ error }) => error);
  const { data: corruptCount = 0 } = useProjectQuery(
    ['corrupt-count'],
    () => records.countCorruptRecords(),
    { recordTypes: RECORD_TYPES },
  );
  const repair = useMutation({ mutationFn: () => sync.repairCorruptRecords() });
  return (
    <>
      <ExpiredSignInNotice />
      {hasErrorCode(syncError, 'storage-full', 'storage-failed') && (
        <Notice
          tone="danger"
          title={t('sync.status.error')}
          message={translateError(t, syncError)}
        />
      )}
      {hasErrorCode(syncError, 'update-required') && (
        <Notice tone="warning" message={translateError(t, syncError)} />
      )}
      {corruptCount > 0 && (
        <Notice tone="danger" message={t('projects.corruptCount', { count: corruptCount })}>
          <LinkButton
            label={t('projects.repair')}
            isDisabled={repair.isPending}
            onPress={repair.mutate}
          />
        </Notice>
      )}
    </>
  );
}
