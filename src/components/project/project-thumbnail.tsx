import { useQuery } from '@tanstack/react-query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/application/core/use-services';
import type { SavedParcelRepository } from '@/application/project/repositories';
import type { Parcel } from '@/domain/parcel/parcel';
import type { ProjectSummary } from '@/domain/project/project-summary';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import { RADII } from '@/ui/tokens';
import { PlanView } from '../plan/plan-view';

const SIZE = 64;
/** Bounds the geometry that one visible row loads. */
const MAX_PARCEL_COUNT = 8;

async function loadFirstParcels(
  savedParcels: SavedParcelRepository,
  projectId: string,
): Promise<Parcel[]> {
  const summaries = (await savedParcels.listSummaries(projectId)).slice(0, MAX_PARCEL_COUNT);
  const items = await Promise.all(summaries.map(({ itemId }) => savedParcels.getParcel(itemId)));
  return items.flatMap((item) => item?.snapshot ?? []);
}

export function ProjectThumbnail({ project }: { project: ProjectSummary }): ReactElement {
  const { colors } = useTheme();
  const { savedParcels } = useServices();
  // Keyed by the parcel figures, so that edits of other items load no geometry.
  const { data: parcels } = useQuery({
    queryKey: ['project-thumbnail', project.id, project.parcelCount, project.areaM2],
    queryFn: () => loadFirstParcels(savedParcels, project.id),
    staleTime: Infinity,
  });
  if (project.parcelCount > 0) {
    return <PlanView isThumbnail height={SIZE} parcels={parcels} />;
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
