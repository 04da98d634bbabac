import { doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import { createLabelFinder } from '../../../functions/src/streets/place-labels';
import { getTileBox } from '../../../functions/src/streets/plane-boxes';

/** Each tile uses its own finder, as on a separate function instance. Fonts must be registered. */
export async function findViewLabels(streetSource, tiles, tileWidth = 256) {
  const labelLists = await Promise.all(
    tiles.map((tile) => createLabelFinder(streetSource)(tile, tileWidth)),
  );
  const getKey = ({ content, anchor }) => `${content.text}@${anchor}`;
  const labels = [...new Map(labelLists.flat().map((label) => [getKey(label), label])).values()];
  return {
    labels,
    /** The labels that reach into a tile which does not draw them. */
    cutLabels: tiles.flatMap((tile, index) => {
      const drawnKeys = labelLists[index].map(getKey);
      return labels
        .filter(({ box }) => doBoundingBoxesIntersect(box, getTileBox(tile, tileWidth)))
        .map(getKey)
        .filter((key) => !drawnKeys.includes(key));
    }),
    collidingLabels: labels
      .filter((label, index) =>
        labels
          .slice(0, index)
          .some((other) =>
            label.collisionBoxes.some((box) =>
              other.collisionBoxes.some((otherBox) => doBoundingBoxesIntersect(box, otherBox)),
            ),
          ),
      )
      .map(getKey),
  };
}
