import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceSettings } from '@/application/core/use-device-settings';
import { Button } from '@/ui/button';
import { FloatingCard } from '@/ui/floating-card';
import { ParcelSummaryCard } from '../parcel/parcel-summary-card';
import { LookupStatusCard } from './lookup-status-card';
import { PinCard } from './pin-card';
import { ProjectFocusCard } from './project-focus-card';
import { ResumeEditCard } from './resume-edit-card';
import { ResumeWalkCard } from './resume-walk-card';
import type { MapTab } from './use-map-tab';

/** The card at the bottom of the Map tab. */
export function MapCard({ mapTab }: { mapTab: MapTab }): ReactElement {
  const { t } = useTranslation();
  const { hasOpenedParcel } = useDeviceSettings();
  const { selection, project, pin } = mapTab;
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
  if (pin && !project?.isAddingParcels) {
    return <PinCard pin={pin} onRequestParcel={mapTab.requestParcel} onRemove={mapTab.removePin} />;
  }
  if (project) {
    return (
      <ProjectFocusCard project={project} adder={mapTab.adder} onClose={mapTab.closeProject} />
    );
  }
  return (
    <>
      <ResumeWalkCard />
      <ResumeEditCard />
      {!hasOpenedParcel && (
        <FloatingCard>
          <Button
            glyph={LocateFixed}
            label={t('map.parcelHere')}
            isBusy={mapTab.isLocating}
            onPress={mapTab.openParcelAtPosition}
          />
        </FloatingCard>
      )}
    </>
  );
}
