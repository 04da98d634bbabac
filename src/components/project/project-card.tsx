import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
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
  const { id, name, parcelCount, areaM2, lastEditedAt } = project;
  const countText = t('common.parcelCount', { count: parcelCount });
  return (
    <ListGroup>
      <ListRow
        title={name}
        description={parcelCount > 0 ? `${countText} · ${formatArea(areaM2)}` : countText}
        leading={<ProjectThumbnail project={project} />}
        onPress={() => onPress(id)}
      >
        <Text variant="metadata" color="textHint">
          {t('projects.edited', { date: formatDate(lastEditedAt) })}
        </Text>
        <OfflineBadge projectId={id} />
        <RefusalBadge recordId={id} />
      </ListRow>
    </ListGroup>
  );
}
