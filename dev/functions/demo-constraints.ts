import type { Constraint } from '../../functions/src/land/planning/planning-source';
import { DEMO_PARCELS, FRENCH_DEMO_PARCELS } from '../demo/demo-locations';

const CONSERVATION_AREA: Constraint = { kind: 'conservation-area', name: 'Merebrook' };
const NATURAL_BEAUTY_AREA: Constraint = {
  kind: 'area-of-outstanding-natural-beauty',
  name: 'Cotswolds',
};
const FRENCH_HOUSE_COUNT = 8;

const BRITISH_CONSTRAINTS: Partial<Record<string, Constraint[]>> = {
  [DEMO_PARCELS.farmyard.inspireId]: [
    CONSERVATION_AREA,
    { kind: 'listed-building', name: 'Merebrook Farmhouse (Grade II)' },
  ],
  [DEMO_PARCELS.cottage.inspireId]: [
    CONSERVATION_AREA,
    { kind: 'article-4-direction', name: 'Church Lane windows and roofs' },
  ],
  [DEMO_PARCELS.orchard.inspireId]: [{ kind: 'tree-preservation-zone', name: '' }],
  [DEMO_PARCELS.wood.inspireId]: [{ kind: 'ancient-woodland', name: 'Merebrook Wood' }],
};

function listFrenchConstraints(inspireId: string): Constraint[] {
  const parcelNumber = Number(inspireId.slice(-4));
  return parcelNumber <= FRENCH_HOUSE_COUNT
    ? [{ kind: 'zoning', name: 'Zone urbaine du bourg (UA)' }]
    : [
        { kind: 'zoning', name: 'Zone agricole (A)' },
        { kind: 'declared-crop', name: 'Blé tendre (BTH, 2024)' },
      ];
}

export function listDemoConstraints(inspireId: string): Constraint[] {
  if (inspireId.startsWith(FRENCH_DEMO_PARCELS.field.inspireId.slice(0, -4))) {
    return listFrenchConstraints(inspireId);
  }
  if (inspireId.startsWith(DEMO_PARCELS.field.inspireId.slice(0, 3))) {
    return [
      ...(BRITISH_CONSTRAINTS[inspireId] ?? []),
      NATURAL_BEAUTY_AREA,
      { kind: 'agricultural-grade', name: 'Grade 3' },
    ];
  }
  return [];
}
