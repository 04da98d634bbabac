import { SaxesParser } from 'saxes';
import { ServiceException, type Feature, type FeaturePage } from './feature';
import { GmlFeatureBuilder, type XmlAttributes } from './gml-feature-builder';

const MEMBER_NAMES = ['member', 'featureMember', 'featureMembers'];
const EXCEPTION_TEXT_NAMES = ['ExceptionText', 'ServiceException'];
/** A feature's ancestors are the collection and the member. */
const FEATURE_DEPTH = 2;

interface GmlParser {
  /** Returns the features that `chunk` completes. */
  parseChunk(chunk: string): Feature[];
  /** Returns the root's attributes. Throws unless the input was one complete FeatureCollection. */
  finishDocument(): XmlAttributes;
}

function createGmlParser(): GmlParser {
  // Prefixes differ between servers, so elements are matched by local name.
  const parser = new SaxesParser({ xmlns: false });
  const openNames: string[] = [];
  const features: Feature[] = [];
  let root: { name: string; attributes: XmlAttributes } | undefined;
  let builder: GmlFeatureBuilder | undefined;
  let text = '';

  parser.on('opentag', ({ name: qualifiedName, attributes }) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    root ??= { name, attributes };
    if (openNames.length === FEATURE_DEPTH && MEMBER_NAMES.includes(openNames[1])) {
      builder = new GmlFeatureBuilder();
    }
    builder?.openElement(name, attributes);
    openNames.push(name);
    text = '';
  });
  parser.on('text', (value) => (text += value));
  parser.on('cdata', (value) => (text += value));
  parser.on('closetag', () => {
    const name = openNames.pop() ?? '';
    if (!builder && EXCEPTION_TEXT_NAMES.includes(name)) {
      throw new ServiceException(text.trim());
    }
    builder?.closeElement(name, text.trim());
    if (builder && openNames.length === FEATURE_DEPTH) {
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
      if (root?.name !== 'FeatureCollection') {
        throw new Error(`root element must be FeatureCollection, got name=${root?.name}`);
      }
      return root.attributes;
    },
  };
}

export function parseGml(text: string): FeaturePage {
  const parser = createGmlParser();
  const features = parser.parseChunk(text);
  const { next } = parser.finishDocument();
  return { features, isPartial: next !== undefined, nextUrl: next };
}

/** Holds one chunk in memory at a time. Rejects at the end of a truncated document. */
export async function* streamGmlFeatures(chunks: AsyncIterable<string>): AsyncGenerator<Feature> {
  const parser = createGmlParser();
  for await (const chunk of chunks) {
    yield* parser.parseChunk(chunk);
  }
  parser.finishDocument();
}
