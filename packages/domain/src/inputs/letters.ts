/** Swaps each letter of `from` for the one at its place in `to`. */
const swapping = (from: string, to: string): ((text: string) => string) => {
  const letters = new RegExp(`[${from}]`, 'g');
  return (text) => text.replace(letters, (letter) => to.charAt(from.indexOf(letter)));
};

/** Windows-1251, in which payment orders go to the bank. */
const IN_ORDERS = String.raw` -~\u00a0Ё-ЌЎ-яё-ќўџҐґ«»„“”‚‘’‹›–—…№§©®™°±·•€¤¦¬µ¶†‡‰`;
/** The typeface of the PDFs has all of those, and these. */
const IN_PAPERS = String.raw`${IN_ORDERS}¡-¬®-ſЀ-џҊ-ӿ₽₸₴′″⅓⅔←-↙−≈≠≤≥`;

export const UNWRITABLE = new RegExp(`[^${IN_ORDERS}]`, 'gu');
export const UNPRINTABLE = new RegExp(`[^${IN_PAPERS}]`, 'gu');

const WORD = /\p{L}+/gu;
const CYRILLIC = /[Ѐ-ӿ]/;
const LATIN = /[A-Za-zÀ-ɏ]/;

const isMixed = (word: string): boolean => CYRILLIC.test(word) && LATIN.test(word);

export const mixesAlphabets = (text: string): boolean => text.match(WORD)?.some(isMixed) ?? false;

const asCyrillic = swapping('ABCEHKMOPTXYËaceëkopxy', 'АВСЕНКМОРТХУЁасеёкорху');

/** Rare hyphens and apostrophes become the usual ones, and a stress mark goes. */
export const mendSigns = (text: string): string =>
  text
    .replace(/[\u2010-\u2012\u2015]/g, '-')
    .replace(/[ʻʼ´]/g, '’')
    .replaceAll('\u0301', '');

/** Also makes Cyrillic the Latin look-alikes in a Cyrillic word, unless it has other Latin letters too. */
export const mendName = (name: string): string =>
  mendSigns(name).replace(WORD, (word) =>
    isMixed(word) && !isMixed(asCyrillic(word)) ? asCyrillic(word) : word,
  );

const NATIONAL = 'әӑӓӕғҕӗҗӝҙӟӣӥқҡңҥөӧҫүұӯӱӳһҳҷӵӹ';
const RUSSIAN = 'ааааггежжззииккнноосуууууххччы';
const asRussian = swapping(NATIONAL + NATIONAL.toUpperCase(), RUSSIAN + RUSSIAN.toUpperCase());

/** A name as a Russian bank spells it: mended, with the nearest Russian letter for a Tatar or other national one. */
export const inBankSpelling = (name: string): string => asRussian(mendName(name));
