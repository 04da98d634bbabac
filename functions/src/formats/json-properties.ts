import { z } from 'zod';
import type { FeatureProperties } from '../../../src/domain/formats/feature';

type Entry = [name: string, value: unknown];

function expandEntry([name, value]: Entry): Entry[] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).map(([innerName, innerValue]) => [`${name}.${innerName}`, innerValue])
    : [[name, value]];
}

function flattenProperties(properties: Record<string, unknown>): FeatureProperties {
  return Object.fromEntries(
    Object.entries(properties)
      .flatMap(expandEntry)
      .filter(([, value]) => typeof value !== 'object' && value !== '')
      .map(([name, value]) => [name, String(value)]),
  );
}

/** The members of a nested object get dotted names, such as `areaValue.value`. */
export const jsonPropertiesSchema = z
  .record(z.string(), z.unknown())
  .nullish()
  .transform((properties) => flattenProperties(properties ?? {}));
