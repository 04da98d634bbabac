import { useState } from 'react';
import { getCountryBoundingBox } from '@/domain/country/country-bounds';
import type { CountryCode } from '@/domain/country/country-code';
import { findCountryAtPoint } from '@/domain/country/find-country';
import { getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { CameraTarget } from '@/domain/map/viewport';
import { usePreferences } from '../core/use-preferences';
import { useServices } from '../core/use-services';

interface MapOrigin {
  camera: CameraTarget;
  center: LatLon;
  countryCode: CountryCode;
}

/** Where the Map tab was when the calling screen mounted; at first, the default country. */
export function useMapOrigin(): MapOrigin {
  const { defaultCountry } = usePreferences();
  const [lastCamera] = useState(useServices().lastCamera.getState());
  if (lastCamera) {
    const { center } = lastCamera;
    return {
      camera: lastCamera,
      center,
      countryCode: findCountryAtPoint(center) ?? defaultCountry,
    };
  }
  const boundingBox = getCountryBoundingBox(defaultCountry);
  const center = getBoundingBoxCenter(boundingBox);
  return { camera: { boundingBox }, center, countryCode: defaultCountry };
}
