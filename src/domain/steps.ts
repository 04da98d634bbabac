/**
 * A long computation that yields its progress, from 0 to 1, after each short step. The app runs it
 * between frames, so that the screen stays responsive and the user can cancel.
 */
export type Steps<Result> = Generator<number, Result, undefined>;

const DEFAULT_BATCH_SIZE = 100;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** `reportProgress` may yield to the event loop, or reject to stop the work. */
export async function runStepsWithProgress<Result>(
  steps: Steps<Result>,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await reportProgress(step.value);
    step = steps.next();
  }
  return step.value;
}

/** Maps the progress of one part onto its share of the whole. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  startFraction: number,
  endFraction: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = steps.next();
  }
  return step.value;
}

/** `items.map(mapItem)`, with one step for each `batchSize` items. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  batchSize = DEFAULT_BATCH_SIZE,
): Steps<Result[]> {
  const results: Result[] = [];
  const addResult = (item: Item): number => results.push(mapItem(item, results.length));
  while (results.length < items.length) {
    items.slice(results.length, results.length + batchSize).forEach(addResult);
    yield results.length / items.length;
  }
  return results;
}

/** Runs the steps of each item in turn, giving each an equal share of the progress. */
export function* chainSteps<Item, Result>(
  items: readonly Item[],
  createSteps: (item: Item) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const steps = createSteps(item);
    results.push(yield* scaleSteps(steps, index / items.length, (index + 1) / items.length));
  }
  return results;
}
