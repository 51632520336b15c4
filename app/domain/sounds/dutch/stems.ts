const DIMINUTIVE =
  /^(.{2,}?)((?<=ng|ll|mm|nn|rr|[bgp]{2})etje|(?<=m)pje|(?<=[aeiouyélnrwj'])tje|(?<=[bcdfghkpst])je)(s?)$/;

/** Takes "-je" and its kin off. The stem may have been respelt: "balletje", "autootje". */
export function splitDiminutive(word: string): { stems: string[]; ending: string } | undefined {
  const [, written, suffix = '', plural = ''] = (word.includes('je') && DIMINUTIVE.exec(word)) || [];
  if (!written) return undefined;
  const stem = written.replace(/'$/, '');
  // The t of "pootje" and the p of "lampje" belong to the stem.
  const longer = suffix.length === 3 ? [stem + suffix.charAt(0)] : [];
  return { stems: [stem, ...longer, stem.replace(/(.)\1$/, '$1')], ending: suffix + plural };
}

/** The words that a form may come from: "ballen" from "bal", "bomen" from "boom", "huizen" from "huis". */
export function dutchStems(word: string): string[] {
  const small = splitDiminutive(word);
  if (small) return small.stems;
  const stem = word.replace(/(en|e|(?<=')s|(?<=[aeiouy].*e[lmnr]?)s)$/, '').replace(/'$/, '');
  if (stem === word) return [];
  if (/(.)\1$/.test(stem)) return [stem.slice(0, -1)];
  const closed = stem.replace(/z$/, 's').replace(/v$/, 'f');
  // The vowel mostly stays long, but not in "wegen" from "weg".
  return [closed.replace(/(^|[^aeiou])([aeou])([^aeiou])$/, '$1$2$2$3'), closed];
}
