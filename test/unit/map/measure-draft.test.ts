import { describe, expect, test } from 'vitest';
import { toLonLatPosition } from '@/domain/geometry/positions';
import { addDraftPoint, moveDraftPoint, revertLastDraftStep } from '@/domain/drawing/measure-draft';
import { snapPoint } from '@/domain/map/snap-point';
import { unprojectFromScreen } from '@/domain/map/viewport';

const NEW_POINT = { lat: 52, lon: 1 };

function createDraft(pointCount, closed = false) {
  const points = Array.from({ length: pointCount }, (_value, index) => ({
    lat: 51,
    lon: index / 1e5,
  }));
  return { points, closed };
}

describe('addDraftPoint', () => {
  test('ignores a repeat of the last point', () => {
    const draft = createDraft(3);

    expect(addDraftPoint(draft, draft.points[2])).toBe(draft);
  });

  test('adds nothing to a closed shape', () => {
    const draft = createDraft(3, true);

    expect(addDraftPoint(draft, NEW_POINT)).toBe(draft);
  });

  test('accepts point 5,000', () => {
    expect(addDraftPoint(createDraft(4999), NEW_POINT).points).toHaveLength(5000);
  });

  test('refuses point 5,001 and names the limit', () => {
    expect(() => addDraftPoint(createDraft(5000), NEW_POINT)).toThrow(
      expect.objectContaining({ code: 'drawing-point-limit-reached', details: { limit: 5000 } }),
    );
  });
});

test('does not move a point onto another', () => {
  const draft = createDraft(3);

  expect(moveDraftPoint(draft, 0, draft.points[1])).toBe(draft);
});

test('reopens a closed shape before it removes points', () => {
  const reopenedDraft = revertLastDraftStep(createDraft(3, true));

  expect([reopenedDraft, revertLastDraftStep(reopenedDraft)]).toEqual([
    createDraft(3),
    createDraft(2),
  ]);
});

describe('snapPoint', () => {
  const viewport = { center: NEW_POINT, zoom: 18, width: 400, height: 800 };
  const getPointEastBy = (offsetPx) => unprojectFromScreen(viewport, { x: 200 + offsetPx, y: 400 });

  test('chooses the nearest target', () => {
    const targets = [15, -8, 12].map(getPointEastBy);

    expect(snapPoint(NEW_POINT, targets.map(toLonLatPosition), viewport)).toEqual(targets[1]);
  });

  test('keeps a point that is more than a fingertip from every target', () => {
    expect(snapPoint(NEW_POINT, [toLonLatPosition(getPointEastBy(30))], viewport)).toBe(NEW_POINT);
  });
});
