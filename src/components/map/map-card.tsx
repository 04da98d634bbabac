import type { ReactElement } from 'react';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { ParcelSummaryCard } from '../parcel/parcel-summary-card';
import { LookupStatusCard } from './lookup-status-card';
import { PinCard } from './pin-card';
import { ResumeWalkCard } from './resume-walk-card';
import type { ParcelSelection } from './use-parcel-selection';

interface MapCardProps {
  selection: ParcelSelection;
  pin: LatLon | null;
  onRemovePin: () => void;
}

/** The one card at the bottom of the Map tab. */
export function MapCard({ selection, pin, onRemovePin }: MapCardProps): ReactElement {
  const { lookup, shape } = selection;
  if (lookup.pendingRequest || lookup.failure) {
    return <LookupStatusCard lookup={lookup} />;
  }
  if (shape) {
    return (
      <ParcelSummaryCard
        shape={shape}
        highlight={selection.highlight}
        onHighlight={selection.setHighlight}
        onOpenPanel={() => selection.openPanel(shape.parcel)}
        onClose={selection.clearSelection}
      />
    );
  }
  if (pin) {
    return (
      <PinCard
        point={pin}
        onOpenParcel={() => lookup.requestParcel({ kind: 'point', point: pin })}
        onRemove={onRemovePin}
      />
    );
  }
  return <ResumeWalkCard />;
}
