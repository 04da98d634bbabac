import { SaxesParser } from 'saxes';
import { ServiceException, type Feature, type FeaturePage } from './feature';
import { GmlFeatureBuilder, type XmlAttributes } from './gml-feature-builder';

const MEMBER_NAMES = ['member', 'featureMember', 'featureMembers'];
const EXCEPTION_TEXT_NAMES = ['ExceptionText', 'ServiceException'];
/** Contains an exception report, but means only that the page is full. */
const TRUNCATION_NAME = 'truncatedResponse';

interface GmlParser {
  /** Returns the features that `chunk` completes. */
  parseChunk(chunk: string): Feature[];
  /** Throws unless the input was one complete document of features. */
  finishDocument(): Omit<FeaturePage, 'features'>;
}

/** `GetFeatureById` answers with the feature itself as the root. */
function isFeatureElement(
  name: string,
  attributes: XmlAttributes,
  ancestorNames: string[],
): boolean {
  return ancestorNames.length === 0
    ? name !== 'FeatureCollection' && attributes['gml:id'] !== undefined
    : ancestorNames.length === 2 && MEMBER_NAMES.includes(ancestorNames[1]);
}

export function createGmlParser(): GmlParser {
  // Prefixes differ between servers, so elements are matched by local name.
  const parser = new SaxesParser({ xmlns: false, position: false });
  const openNames: string[] = [];
  const features: Feature[] = [];
  let page: Omit<FeaturePage, 'features'> | undefined;
  let builder: GmlFeatureBuilder | undefined;
  let featureDepth = 0;
  let text = '';

  parser.on('opentag', ({ name: qualifiedName, attributes }) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (isFeatureElement(name, attributes, openNames)) {
      page ??= { isPartial: false };
      builder = new GmlFeatureBuilder();
      featureDepth = openNames.length;
    } else if (name === 'FeatureCollection') {
      page ??= { isPartial: attributes.next !== undefined, nextUrl: attributes.next };
    } else if (name === TRUNCATION_NAME) {
      page = { ...page, isPartial: true };
    }
    builder?.openElement(name, attributes);
    openNames.push(name);
    text = '';
  });
  parser.on('text', (value) => (text += value));
  parser.on('cdata', (value) => (text += value));
  parser.on('closetag', () => {
    const name = openNames.pop() ?? '';
    if (!builder && EXCEPTION_TEXT_NAMES.includes(name) && !openNames.includes(TRUNCATION_NAME)) {
      throw new ServiceException(text.trim());
    }
    builder?.closeElement(name, text.trim());
    if (builder && openNames.length === featureDepth) {
      features.push(builder.buildFeature());
      builder = undefined;
    }
    text = '';
  });

  return {
    parseChunk(chunk) {
      parser.write(chunk);
      return features.splice(0);
    },
    finishDocument() {
      parser.close();
      if (!page) {
        throw new Error('root element must be a FeatureCollection or a feature');
      }
      return page;
    },
  };
}

export function parseGml(text: string): FeaturePage {
  const parser = createGmlParser();
  const features = parser.parseChunk(text);
  return { features, ...parser.finishDocument() };
}

/** Holds one chunk in memory at a time. Rejects at the end of a truncated document. */
export async function* streamGmlFeatures(chunks: AsyncIterable<string>): AsyncGenerator<Feature> {
  const parser = createGmlParser();
  for await (const chunk of chunks) {
    yield* parser.parseChunk(chunk);
  }
  parser.finishDocument();
}
