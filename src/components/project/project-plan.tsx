import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '@/application/core/use-services';
import { loadPlanShapes } from '@/application/project/load-plan-shapes';
import type { ProjectListing } from '@/domain/records/project-listing';
import { PlanView } from '../plan/plan-view';

/** Leaves the tabs visible on a small phone. */
const HEIGHT_FRACTION = 0.22;

export function ProjectPlan({ listing }: { listing: ProjectListing }): ReactElement {
  const services = useServices();
  const height = Math.round(useWindowDimensions().height * HEIGHT_FRACTION);
  // Keyed by the geometry, so that edits of other items load none.
  const geometryIds = [...listing.parcels, ...listing.drawings].map(({ geometryId }) => geometryId);
  const { data: shapes } = useQuery({
    queryKey: ['project-plan', listing.project.id, geometryIds],
    queryFn: ({ signal }) => loadPlanShapes(services, listing, height, signal),
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
  return (
    <PlanView
      height={height}
      parcels={shapes?.parcels.map((parcel) => ({ ...parcel, label: String(parcel.number) }))}
      drawings={shapes?.drawings}
    />
  );
}
