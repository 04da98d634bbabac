import { useQuery } from '@tanstack/react-query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/application/core/use-services';
import { loadThumbnailShapes } from '@/application/project/load-plan-shapes';
import type { ProjectSummary } from '@/domain/records/project-summary';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import { RADII } from '@/ui/tokens';
import { PlanView } from '../plan/plan-view';

const SIZE = 64;

export function ProjectThumbnail({ project }: { project: ProjectSummary }): ReactElement {
  const { colors } = useTheme();
  const services = useServices();
  // Keyed by the parcel figures, so that edits of other items load no geometry.
  const { data: shapes } = useQuery({
    queryKey: ['project-thumbnail', project.id, project.parcelCount, project.areaM2],
    queryFn: ({ signal }) => loadThumbnailShapes(services, project.id, SIZE, signal),
    staleTime: Infinity,
  });
  if (project.parcelCount > 0) {
    return <PlanView isThumbnail height={SIZE} parcels={shapes?.parcels} />;
  }
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.tile, { backgroundColor: colors.surfaceSunken }]}
    >
      <Icon glyph={FolderOpen} color="textSecondary" />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIZE, height: SIZE, borderRadius: RADII.input },
});
