import Droplets from 'lucide-react-native/icons/droplets';
import Fence from 'lucide-react-native/icons/fence';
import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { PointType } from '@/domain/project/entities';
import type { Glyph } from '@/ui/icon';

export const POINT_GLYPHS: Record<PointType, Glyph> = {
  gate: Fence,
  trough: Droplets,
  tree: TreeDeciduous,
  marker: Milestone,
  other: MapPin,
};
