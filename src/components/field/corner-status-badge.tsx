import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CornerRecord } from '@/domain/project/entities';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/tokens';

const STATUS_TONES: Record<CornerRecord['status'], Tone> = {
  found: 'success',
  'not-found': 'danger',
  'marker-set': 'info',
  disturbed: 'warning',
};

export function CornerStatusBadge({ status }: Pick<CornerRecord, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`cornerRecord.status.${status}`)} />;
}
