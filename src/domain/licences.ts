export const OGL = 'Open Government Licence v3.0';
export const CC_BY = 'CC BY 4.0';
export const DL_DE_BY = 'dl-de/by-2-0';
export const DL_DE_ZERO = 'dl-de/zero-2-0';

/** By licence title. Most of these licences require a link to their text. */
export const LICENCE_URLS: Partial<Record<string, string>> = {
  [OGL]: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  [CC_BY]: 'https://creativecommons.org/licenses/by/4.0/',
  [DL_DE_BY]: 'https://www.govdata.de/dl-de/by-2-0',
  [DL_DE_ZERO]: 'https://www.govdata.de/dl-de/zero-2-0',
};

/** Names, licence titles and notices are the publisher's own wording and are not translated. */
export interface Credit {
  name: string;
  /** Null where the publisher has its own terms, or the licence is unconfirmed. */
  licence: string | null;
  /** Replaces the entry of `LICENCE_URLS`. */
  licenceUrl?: string;
  /** The full credit, where the publisher prescribes more than `name`. */
  notice?: string;
}
