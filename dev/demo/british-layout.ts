import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import { DEMO_PARCELS, DEMO_STREETS } from './demo-locations';
import {
  createRandom,
  createRectangle,
  divideIntoFields,
  layOutHouses,
  mergeLayouts,
  type HouseStrip,
  type Plot,
  type SiteLayout,
  type Street,
} from './site-layout';

const FIELD_PATTERN = { meanAreaM2: 26_000, aspectRatio: 1, maxSkew: 0.22 };
/** With the wood's other vertices, these make a title of 4,323 corners. */
const BROOK_VERTEX_COUNT = 4308;

// prettier-ignore
const FIELD_BLOCKS: Position[][] = [
  [[-820, 4], [-300, 4], [-280, 196], [-260, 440], [-790, 440]],
  [[-280, 196], [120, 168], [120, 440], [-260, 440]],
  [[120, 54], [296, 54], [296, 640], [120, 590]],
  [[304, 50], [540, 50], [540, 610], [304, 640]],
  [[540, 4], [820, 4], [780, 540], [540, 610]],
  [[-770, -560], [-190, -640], [-190, -4], [-820, -4]],
  [[-190, -640], [150, -660], [150, -150], [-190, -116]],
  [[150, -660], [560, -600], [560, -46], [150, -46]],
  [[568, -598], [800, -520], [820, -4], [568, -4]],
];
const HOUSE_STRIPS: HouseStrip[] = [
  { box: [120, 4, 296, 54], street: DEMO_STREETS.lane, firstNumber: 3 },
  { box: [304, 4, 540, 50], street: DEMO_STREETS.lane, firstNumber: 19 },
  { box: [150, -46, 560, -4], street: DEMO_STREETS.lane, firstNumber: 2 },
];
// prettier-ignore
const STREETS: Street[] = [
  { name: DEMO_STREETS.lane, roadClass: 'tertiary', line: [[-820, 0], [300, 0], [564, 0], [820, 0]] },
  { name: DEMO_STREETS.northRoad, roadClass: 'unclassified', line: [[300, 0], [300, 640]] },
  { name: DEMO_STREETS.southRoad, roadClass: 'unclassified', line: [[564, 0], [564, -600]] },
];
// prettier-ignore
const ROADS: BoundingBox[] = [[-820, -4, 820, 4], [296, 4, 304, 640], [560, -600, 568, -4]];
// prettier-ignore
const FARM_BUILDINGS: BoundingBox[] = [
  [-58, 14, -40, 24], [-112, 18, -98, 52], [-92, 56, -52, 70], [-46, 38, -37, 60], [-96, -26, -78, -16],
];

function createPond(): Position[] {
  const vertexCount = 18;
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    const radiusM = 19 + 3 * Math.sin(2 * angleRad + 1) + 2 * Math.sin(3 * angleRad);
    return [-226 + 1.3 * radiusM * Math.cos(angleRad), 122 + radiusM * Math.sin(angleRad)];
  });
}

/** The line of the brook from east to west, `offsetM` north of the wood. */
function createBrookBank(vertexCount: number, offsetM: number): Position[] {
  return Array.from({ length: vertexCount }, (_, index) => {
    const x = 120 - (620 * index) / (vertexCount - 1);
    const meanderM = 22 * Math.sin(x / 47) + 8 * Math.sin(x / 13) + 1.5 * Math.sin(x / 3.1);
    return [x, 570 + offsetM + meanderM];
  });
}

function layOutFarm(): SiteLayout {
  const { field, pondField, farmyard, orchard, paddock, barn, meadow, wood } = DEMO_PARCELS;
  const pond = createPond();
  // prettier-ignore
  const parcels: Plot[] = [
    { inspireId: field.inspireId, kind: 'crop', vertices: [[-30, 4], [120, 4], [120, 168], [-20, 177.8], [-30, 80]] },
    { inspireId: pondField.inspireId, kind: 'pasture', vertices: [[-300, 4], [-120, 4], [-120, 80], [-135, 185.85], [-280, 196]], holes: [pond] },
    { inspireId: farmyard.inspireId, kind: 'yard', vertices: createRectangle([-120, 4, -30, 80]) },
    { inspireId: orchard.inspireId, kind: 'wood', vertices: [[-120, 80], [-30, 80], [-20, 177.8], [-135, 185.85]] },
    { inspireId: paddock.inspireId, kind: 'pasture', vertices: [[-190, -116], [-40, -131], [-52, -4], [-190, -4]] },
    // The barn was sold out of the paddock, whose title still includes it.
    { inspireId: barn.inspireId, kind: 'yard', vertices: createRectangle([-104, -38, -68, -4]) },
    { inspireId: meadow.inspireId, kind: 'ploughed', vertices: [[-40, -131], [150, -150], [150, -4], [-52, -4]] },
    { inspireId: wood.inspireId, kind: 'wood', vertices: [[-470, 440], [120, 440], ...createBrookBank(BROOK_VERTEX_COUNT, 0)] },
  ];
  const brook = [...createBrookBank(400, 0), ...createBrookBank(400, 5).reverse()];
  const features: Plot[] = [
    ...ROADS.map((box): Plot => ({ kind: 'lane', vertices: createRectangle(box) })),
    ...FARM_BUILDINGS.map((box): Plot => ({ kind: 'building', vertices: createRectangle(box) })),
    { kind: 'water', vertices: pond },
    { kind: 'water', vertices: brook },
  ];
  return {
    parcels,
    features,
    streets: STREETS,
    addresses: [{ street: DEMO_STREETS.lane, number: '1', position: [-49, 19] }],
  };
}

/** A farm and a village on a lane, among hedged fields. Roads are unregistered. */
export function layOutBritishSite(): SiteLayout {
  const random = createRandom(27_700);
  const fields = FIELD_BLOCKS.flatMap((block) => divideIntoFields(block, FIELD_PATTERN, random));
  return mergeLayouts([
    ...HOUSE_STRIPS.map((strip) => layOutHouses(strip, random)),
    { parcels: fields, features: [] },
    layOutFarm(),
  ]);
}
