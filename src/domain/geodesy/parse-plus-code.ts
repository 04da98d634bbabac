import { decode } from 'pluscodes';
import type { LatLon } from '../geometry/geometry-types';
import { rejectCoordinate, type InvalidCoordinate } from './coordinate-error';

const DIGIT = '[2-9CFGHJMPQRVWX]';
/** The first two digits are limited by the ranges of latitude and longitude. */
const FULL_CODE = new RegExp(
  String.raw`(?:^|[\s/])([2-9C][2-9CFGHJMPQRV]${DIGIT}{6}\+(?:${DIGIT}{2,7})?)(?:$|[\s,.])`,
);
const SHORT_CODE = new RegExp(String.raw`^(?:${DIGIT}{2}){2,3}\+${DIGIT}{2,7}\b`);

/** Returns the centre of the cell that a Plus Code names; null when `text` contains no code. */
export function parsePlusCode(text: string): LatLon | InvalidCoordinate | null {
  const upperCaseText = text.trim().toUpperCase().replace('%2B', '+');
  const code = FULL_CODE.exec(upperCaseText)?.[1];
  const center = code && decode(code);
  if (center) {
    return { lat: center.latitude, lon: center.longitude };
  }
  return SHORT_CODE.test(upperCaseText) ? rejectCoordinate('short-plus-code') : null;
}
