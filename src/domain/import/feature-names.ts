import { parseDecimal } from '../geodesy/parse-decimal';
import { hasUndecodedBytes } from './decode-text';
import type { PointDetails } from './imported-shape';
import type { SourceFeature } from './source-layer';

/** In lower case and in order of preference. */
// prettier-ignore
const NAME_ATTRIBUTES = [
  'name', 'field_name', 'fieldname', 'title', 'nom', 'nombre', 'nome', 'nume', 'naam', 'nazwa',
  'nazev', 'nimi', 'navn', 'nationalcadastralreference', 'label', 'inspireid', 'localid', 'id',
];

function mapAttributes({ attributes }: SourceFeature): Map<string, string | undefined> {
  return new Map(Object.entries(attributes).map(([name, value]) => [name.toLowerCase(), value]));
}

/** The value of `nameAttribute`, or without one, of the first usual name attribute that is set. */
export function getFeatureName(feature: SourceFeature, nameAttribute: string | null): string {
  if (nameAttribute !== null) {
    return feature.attributes[nameAttribute] ?? '';
  }
  const values = mapAttributes(feature);
  return NAME_ATTRIBUTES.map((name) => values.get(name)).find(Boolean) ?? '';
}

/** `listName` is the point list in which a Merestone export had the point. */
export function describePointFeature(
  feature: SourceFeature,
  nameAttribute: string | null,
): { listName: string; details: PointDetails } {
  const values = mapAttributes(feature);
  const name = getFeatureName(feature, nameAttribute);
  const code = values.get('code');
  const heightM = parseDecimal(values.get('height_m') ?? '');
  const accuracyM = parseDecimal(values.get('accuracy_m') ?? '');
  return {
    listName: values.get('drawing') ?? '',
    details: {
      ...(name && { name }),
      ...(code && !hasUndecodedBytes(code) && { code }),
      ...(heightM !== null && { heightM }),
      ...(accuracyM !== null && accuracyM >= 0 && { accuracyM }),
    },
  };
}
