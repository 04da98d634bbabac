import { z } from 'zod';
import { LIMITS } from '../limits';
import { LOT_COLORS } from '../tokens';

/** Each item holds a copy of its lot. Within a project, the name identifies the lot. */
export const lotSchema = z.object({
  name: z.string().trim().min(1).max(LIMITS.projectNameLength),
  colorIndex: z
    .int()
    .min(0)
    .max(LOT_COLORS.length - 1),
});
export type Lot = z.infer<typeof lotSchema>;

export interface LotGroup<Item> {
  /** Null for the items that are in no lot. */
  lot: Lot | null;
  items: Item[];
}

export function getLotColor({ colorIndex }: Pick<Lot, 'colorIndex'>): string {
  return LOT_COLORS[colorIndex];
}

/** Pads numbers, so that "Lot 2" sorts before "Lot 10". */
function getSortKey({ name }: Pick<Lot, 'name'>): string {
  return name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

/** Lots are in the order of their names, followed by the items that are in no lot. */
export function groupByLot<Item>(
  items: Item[],
  getLot: (item: Item) => Lot | undefined,
): LotGroup<Item>[] {
  const groupsByKey = new Map<string, LotGroup<Item>>();
  const itemsWithoutLot: Item[] = [];
  for (const item of items) {
    const lot = getLot(item);
    if (lot) {
      const group = groupsByKey.get(getSortKey(lot)) ?? { lot, items: [] };
      group.items.push(item);
      groupsByKey.set(getSortKey(lot), group);
    } else {
      itemsWithoutLot.push(item);
    }
  }
  const groups = [...groupsByKey]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([, group]) => group);
  return itemsWithoutLot.length > 0 ? [...groups, { lot: null, items: itemsWithoutLot }] : groups;
}

export function listLots(items: { lot?: Lot }[]): Lot[] {
  return groupByLot(items, ({ lot }) => lot).flatMap(({ lot }) => lot ?? []);
}

/** Names that differ only in letter case or leading zeros identify the same lot. */
export function findLot(lots: Lot[], name: string): Lot | undefined {
  return lots.find((lot) => getSortKey(lot) === getSortKey({ name }));
}

/** The first colour that the fewest of `lots` have. */
export function selectNextColorIndex(lots: Lot[]): number {
  const useCounts = LOT_COLORS.map(
    (_color, index) => lots.filter(({ colorIndex }) => colorIndex === index).length,
  );
  return useCounts.indexOf(Math.min(...useCounts));
}

/** The name with the lowest number that no lot has. */
export function suggestLotName(lots: Lot[], formatName: (lotNumber: number) => string): string {
  let lotNumber = 1;
  while (findLot(lots, formatName(lotNumber))) {
    lotNumber += 1;
  }
  return formatName(lotNumber);
}
