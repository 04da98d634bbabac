import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlanShapes } from '@/application/project/use-plan-shapes';
import type { RecordOf } from '@/domain/records/records';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { RADII } from '@/ui/tokens';
import { PlanView } from '../plan/plan-view';

const SIZE = 64;

interface ProjectThumbnailProps {
  parcels: RecordOf<'parcel'>[];
}

function ThumbnailPlan({ parcels }: ProjectThumbnailProps): ReactElement {
  const shapes = usePlanShapes(parcels, SIZE);
  return <PlanView isThumbnail height={SIZE} parcels={shapes.parcels} />;
}

export function ProjectThumbnail({ parcels }: ProjectThumbnailProps): ReactElement {
  if (parcels.length > 0) {
    return <ThumbnailPlan parcels={parcels} />;
  }
  return (
    <Column align="center" justify="center" background="surfaceSunken" style={styles.tile}>
      <Icon glyph={FolderOpen} color="textSecondary" />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIZE, height: SIZE, borderRadius: RADII.input },
});
