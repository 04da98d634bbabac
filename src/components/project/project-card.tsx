import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { useProjectTotals } from '@/application/project/use-project-totals';
import { useShapeListing } from '@/application/project/use-projects';
import type { ProjectSummary } from '@/domain/records/project-summary';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { OfflineBadge } from '../offline/offline-badge';
import { ProjectThumbnail } from './project-thumbnail';
import { RefusalBadge } from './refusal-badge';

interface ProjectCardProps {
  project: ProjectSummary;
  onPress: (projectId: string) => void;
}

export function ProjectCard({ project, onPress }: ProjectCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatDate } = useFormatters();
  const { id, name, parcelCount, lastEditedAt } = project;
  const listing = useShapeListing(id);
  const total = useProjectTotals(listing).data?.total;
  const countText = t('common.parcelCount', { count: parcelCount });
  return (
    <ListGroup>
      <ListRow
        title={name}
        description={total?.areaM2 ? `${countText} · ${formatArea(total.areaM2)}` : countText}
        leading={<ProjectThumbnail items={parcelCount > 0 ? listing.parcels : listing.drawings} />}
        onPress={() => onPress(id)}
      >
        {total?.hasOverlap && <Text variant="metadata">{t('common.overlapNote')}</Text>}
        <Text variant="metadata">{t('projects.edited', { date: formatDate(lastEditedAt) })}</Text>
        <OfflineBadge projectId={id} />
        <RefusalBadge recordId={id} />
      </ListRow>
    </ListGroup>
  );
}
