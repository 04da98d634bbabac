// The patterns read the result of `separateWords`, in which a space surrounds every word and comma.
// They hold the words of all countries, so that a wording is also recognised where it has no search.

/** "No." and the words that accompany it. */
export const NUMBER_SIGN = String.raw`(?:n°|n(?:[or]s?)?|n° s|n[uú]m(?:[ée]ro|m?er)?s?|o numer(?:ze|ach)|registra [ce]|[čc](?:[íi]slo)?|št|br|ew(?:id(?:encyjn\w+)?)?)\.? (?:° )?`;
export const NUMBER_SIGNS = `(?:${NUMBER_SIGN})*`;
export const SECTION_WORD = String.raw`(?:se[ck]tion|sect\.|sectie|secc?ç[ãa]o|pol(?:[ií]gono?|[ií]g)?\.?|flur|foglio|fg\.?|gnr\.?|gårdsnummer|tarla(?:ua)?)`;
export const PARCEL_WORD = [
  String.raw`parc(?:ell?[aeuy]?s?|el·la|eln[íiée]|\.)`,
  // Without a point or a number sign, "parc" and "p" are parts of addresses.
  String.raw`(?:parc|p\.?(?: p\.?)?)(?= [čcš])|k\.? ?č\.?`,
  'perce(?:el(?:nummers?)?|len)|parzellen?|particell[ae]|mapp(?:al[ei]|[.])|artigo|folio|cadastral',
  String.raw`dz(?:ia[łl]k[aieę]|\.)?|flurst(?:[üu]e?cke?)?\.?|flst\.?|fl\.? ?nr\.?|(?:gnr/)?bnr\.?|bruksnummer`,
].join('|');
export const NUMBER = String.raw`\d{1,6}[a-z]?(?:/\w{1,4})?`;
export const CONJUNCTION = '(?:et|en|und|oraz|og|in|[eiy&+])';
export const LETTERS = String.raw`(?:0?[a-z]|[a-z]{2})(?=[ \d-])`;

/** Captures: section, and the number if it follows. A French section may have a 3-digit prefix. */
export const SECTION_PHRASE = new RegExp(
  String.raw` (?:section \d{3}(?= (?!n[or]? |de )${LETTERS})|${SECTION_WORD}) (?:${NUMBER_SIGN})??(${LETTERS}|\d{1,4}(?=[ /-]))` +
    String.raw`(?:[ /-]?(?:, )?(?:(?:${PARCEL_WORD}|par[ct]?\.?) )?${NUMBER_SIGNS}(${NUMBER}))?(?= )`,
  'i',
);
/** Captures: number. An Irish folio number starts with its county, as in `DN12345F`. */
export const NUMBER_PHRASE = new RegExp(
  String.raw` (?:st(?:avební)?\.? )?${NUMBER_SIGNS}(?:(?:${PARCEL_WORD}) ${NUMBER_SIGNS})+(?:st\.? ?)?((?:[a-z]{2}(?=\d+[fl] ))?${NUMBER})(?= )`,
  'i',
);

export function separateWords(text: string): string {
  return ` ${text.normalize('NFC')} `
    .replace(/[,;()]| [-–] |\.\s*$/g, ' , ')
    .replace(/\.?[°º]/g, '° ')
    .replace(/\./g, '. ')
    .replace(/(\d) ?\/ ?(\d)/g, '$1/$2')
    .replace(/[\s:"„“”«»]+/g, ' ')
    .replace(/(?: ,)+ $/, ' ');
}
