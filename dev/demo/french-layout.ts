import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import { DEMO_STREETS } from './demo-locations';
import {
  createRandom,
  createRectangle,
  divideIntoFields,
  layOutHouses,
  mergeLayouts,
  type HouseStrip,
  type SiteLayout,
  type Street,
} from './site-layout';

const FIELD_PATTERN = { meanAreaM2: 14_000, aspectRatio: 4, maxSkew: 0.03 };

// prettier-ignore
const FIELD_BLOCKS: Position[][] = [
  [[-420, 4], [-90, 4], [-90, 380], [-400, 340]],
  [[-90, 48], [80, 48], [80, 390], [-90, 380]],
  [[80, 4], [420, 4], [410, 350], [80, 390]],
  [[-410, -330], [400, -370], [420, -4], [-420, -4]],
];
const HOUSE_STRIP: HouseStrip = {
  box: [-90, 4, 80, 48],
  street: DEMO_STREETS.frenchStreet,
  firstNumber: 1,
};
// prettier-ignore
const STREETS: Street[] = [
  { name: DEMO_STREETS.frenchStreet, roadClass: 'unclassified', line: [[-420, 0], [80, 0], [420, 0]] },
  { name: DEMO_STREETS.frenchTrack, roadClass: 'track', line: [[80, 0], [80, 390]] },
];
const ROAD: BoundingBox = [-420, -4, 420, 4];

/** A hamlet among open strip fields. */
export function layOutFrenchSite(): SiteLayout {
  const random = createRandom(2154);
  return mergeLayouts([
    layOutHouses(HOUSE_STRIP, random),
    {
      parcels: FIELD_BLOCKS.flatMap((block) => divideIntoFields(block, FIELD_PATTERN, random)),
      features: [{ kind: 'lane', vertices: createRectangle(ROAD) }],
      streets: STREETS,
    },
  ]);
}
