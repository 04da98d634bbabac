import { normalizeSearchText } from '../search/normalize-search-text';

export const ARTICLE_IDS = [
  'finding-a-parcel',
  'coordinates',
  'projects',
  'offline',
  'finding-a-corner',
  'accuracy',
  'measuring',
  'survey-tools',
  'exporting',
  'sharing',
  'subscription',
] as const;
export type ArticleId = (typeof ARTICLE_IDS)[number];

export interface Article {
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
}

export type Guide = Record<ArticleId, Article>;

function containsAllWords(texts: string[], words: string[]): boolean {
  const normalizedText = normalizeSearchText(texts.join(' '));
  return words.every((word) => normalizedText.includes(word));
}

/** Returns the articles that contain every word of `query`; matches in the title or summary first. */
export function searchGuide(guide: Guide, query: string): ArticleId[] {
  const words = normalizeSearchText(query).split(' ');
  const headlineMatches = ARTICLE_IDS.filter((id) =>
    containsAllWords([guide[id].title, guide[id].summary], words),
  );
  const bodyMatches = ARTICLE_IDS.filter((id) =>
    containsAllWords(
      [guide[id].title, ...guide[id].sections.flatMap(({ heading, text }) => [heading, text])],
      words,
    ),
  );
  return [...new Set([...headlineMatches, ...bodyMatches])];
}
