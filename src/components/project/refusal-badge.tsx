import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusedRecords } from '@/application/project/use-projects';
import { Badge } from '@/ui/badge';

/** Renders nothing unless the server has refused the record. */
export function RefusalBadge({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isRefused = useRefusedRecords().data?.some(({ record }) => record.id === recordId);
  return isRefused ? <Badge tone="warning" label={t('sync.status.refused')} /> : null;
}
