import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapLayers } from '@/application/layer/use-map-layers';
import type { MapCamera } from '@/application/map/map-camera';
import type { OpenedParcel } from '@/application/parcel/open-parcel';
import { useOpenParcel, type ParcelLookup } from '@/application/parcel/use-open-parcel';
import { useOpenedShape } from '@/application/shape/use-opened-shape';
import { computeGeometryBoundingBox } from '@/domain/geometry/bounding-box';
import type { ParcelShape } from '@/domain/shape/shape';
import { getParcelKey, type Parcel } from '@/domain/parcel/parcel';
import { SIZES, SPACING } from '@/ui/tokens';
import { useSheet, type Sheet } from '@/ui/use-sheet';
import { usePanelHeight } from '../parcel/use-panel-height';
import type { Highlight } from '../shape/highlight';
import { useControlPadding } from './use-control-padding';

/** A legend of two lines. */
const LEGEND_HEIGHT = 44;

export interface ParcelSelection {
  lookup: ParcelLookup;
  shape: ParcelShape | null;
  highlight: Highlight | null;
  setHighlight(highlight: Highlight | null): void;
  panelSheet: Sheet;
  isPanelOpen: boolean;
  /** The height of the part of the map that the open panel covers. */
  panelOverlap: number;
  /** Shows the panel and fits `parcel` above it. */
  openPanel(parcel: Parcel): void;
  handlePanelClosed(): void;
  clearSelection(): void;
}

/** The Map tab's open parcel and its panel. */
export function useParcelSelection(
  moveCamera: (camera: MapCamera) => void,
  projectId: string | undefined,
): ParcelSelection {
  const controlPadding = useControlPadding();
  const insets = useSafeAreaInsets();
  const legendHeight = useMapLayers().visibleOverlays.length > 0 ? LEGEND_HEIGHT : 0;
  const isFocused = useIsFocused();
  const panelSheet = useSheet();
  const panelOverlap = usePanelHeight() - SIZES.tabBar;
  const [opened, setOpened] = useState<OpenedParcel | null>(null);
  const [highlight, setHighlight] = useState<Highlight | null>(null);
  const [isPanelRequested, setIsPanelRequested] = useState(false);
  const shape = useOpenedShape(opened);

  function openPanel({ geometry }: Parcel): void {
    setIsPanelRequested(true);
    moveCamera({
      boundingBox: computeGeometryBoundingBox(geometry),
      padding: { top: insets.top + SPACING.lg + legendHeight, bottom: panelOverlap },
    });
  }

  function handlePanelClosed(): void {
    setIsPanelRequested(false);
    if (shape) {
      moveCamera({
        boundingBox: shape.boundingBox,
        padding: controlPadding,
      });
    }
  }

  function handleOpened(openedParcel: OpenedParcel): void {
    setOpened(openedParcel);
    setHighlight(null);
    openPanel(openedParcel.parcel);
  }
  const lookup = useOpenParcel(handleOpened, projectId);

  function clearSelection(): void {
    lookup.resetLookup();
    setOpened(null);
  }

  // The panel is a modal, so a response that arrives on another screen waits for the map's return.
  const panelKey = shape && isPanelRequested && isFocused ? getParcelKey(shape.parcel) : null;
  useEffect(() => {
    if (panelKey !== null) {
      panelSheet.open();
    }
  }, [panelKey, panelSheet]);

  return {
    lookup,
    shape,
    highlight,
    setHighlight,
    panelSheet,
    isPanelOpen: panelKey !== null,
    panelOverlap,
    openPanel,
    handlePanelClosed,
    clearSelection,
  };
}
