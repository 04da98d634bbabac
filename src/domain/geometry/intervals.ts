/** The numbers from `start` up to, but not including, `end`. */
export interface Interval {
  start: number;
  end: number;
}

/** Returns the union of `intervals` as disjoint intervals in ascending order. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const interval of [...intervals].sort((first, second) => first.start - second.start)) {
    const previous = merged[merged.length - 1];
    if (previous && interval.start <= previous.end) {
      previous.end = Math.max(previous.end, interval.end);
    } else {
      merged.push({ ...interval });
    }
  }
  return merged;
}
