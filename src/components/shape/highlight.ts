/** The corner or side that is selected in a list and emphasised on the map. */
export interface Highlight {
  kind: 'corner' | 'side';
  number: number;
}
