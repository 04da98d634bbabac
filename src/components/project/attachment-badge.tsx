import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttachmentStatus } from '@/domain/project/attachment-status';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/tokens';

const STATUS_TONES: Partial<Record<AttachmentStatus, Tone>> = {
  'upload-failed': 'warning',
  'download-failed': 'warning',
  'upload-refused': 'danger',
  'download-refused': 'danger',
};

export function AttachmentBadge({ status }: { status?: AttachmentStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (status === undefined || status === 'synced') {
    return null;
  }
  return <Badge tone={STATUS_TONES[status]} label={t(`attachment.status.${status}`)} />;
}
