import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflinePack, usePackDetails } from '@/application/offline/use-offline-packs';
import type { OfflinePack } from '@/domain/offline/offline-pack';
import { Badge } from '@/ui/badge';

const STATUS_TONES = {
  queued: 'neutral',
  downloading: 'info',
  paused: 'neutral',
  ready: 'success',
  stale: 'warning',
  failed: 'danger',
} as const;

export function PackBadge({ pack }: { pack: OfflinePack }): ReactElement | null {
  const { t } = useTranslation();
  const { status } = usePackDetails(pack);
  return status === 'deleting' ? null : (
    <Badge tone={STATUS_TONES[status]} label={t(`offline.status.${status}`)} />
  );
}

/** Renders nothing for a project without a pack. */
export function OfflineBadge({ projectId }: { projectId: string }): ReactElement | null {
  const pack = useOfflinePack({ projectId });
  return pack ? <PackBadge pack={pack} /> : null;
}
