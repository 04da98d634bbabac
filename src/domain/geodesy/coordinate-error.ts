/**
 * Each reason has the message `coordinateErrors.<reason>`. `empty` and `unrecognised` mean that
 * the text is no coordinate at all; the others, that it is one with a fault.
 */
export type CoordinateErrorReason =
  | 'empty'
  | 'unrecognised'
  | 'latitude-out-of-range'
  | 'longitude-out-of-range'
  | 'minutes-out-of-range'
  | 'conflicting-directions'
  | 'grid-reference-digits'
  | 'grid-reference-letters'
  | 'outside-grid'
  | 'degrees-in-grid-fields'
  | 'utm-zone'
  | 'short-plus-code'
  | 'link-without-position';

export interface InvalidCoordinate {
  kind: 'invalid';
  reason: CoordinateErrorReason;
}

export function rejectCoordinate(reason: CoordinateErrorReason): InvalidCoordinate {
  return { kind: 'invalid', reason };
}
