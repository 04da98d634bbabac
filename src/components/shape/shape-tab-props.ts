import type { Href } from 'expo-router';
import type { Shape } from '@/domain/shape/shape';
import type { Highlight } from './highlight';

/** What the Parcel Panel and the Drawing screen pass to the views that they share. */
export interface ShapeTabProps {
  shape: Shape;
  highlight: Highlight | null;
  onHighlight: (highlight: Highlight | null) => void;
  /** Opens another screen, after closing the sheet if there is one. */
  onNavigate: (href: Href) => void;
  isInSheet?: boolean;
}
