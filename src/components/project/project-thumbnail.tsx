import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlanShapes } from '@/application/project/use-plan-shapes';
import type { GeometryRecord } from '@/domain/records/records';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { RADII } from '@/ui/tokens';
import { PlanView } from '../plan/plan-view';

const SIZE = 64;

interface ProjectThumbnailProps {
  items: GeometryRecord[];
}

function ThumbnailPlan({ items }: ProjectThumbnailProps): ReactElement {
  const shapes = usePlanShapes(items, SIZE);
  return <PlanView isThumbnail height={SIZE} {...shapes} />;
}

export function ProjectThumbnail({ items }: ProjectThumbnailProps): ReactElement {
  if (items.length > 0) {
    return <ThumbnailPlan items={items} />;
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
