const DIMINUTIVE =
  /^(.*[aeiouyé].*?)((?<=ng|ll|mm|nn|rr|[bgp]{2})etje|(?<=m)pje|(?<=[aeiouyélnrw]|ij|')tje|(?<=[bcdfghkpst])je)(s?)$/;

/** Takes "-je" and its kin off. "balletje" doubles the consonant of "bal", and "pootje" may be "poot" or "po". */
export function splitDiminutive(word: string): { stems: string[]; ending: string } | undefined {
  const [, written, suffix = '', plural = ''] = (word.includes('je') && DIMINUTIVE.exec(word)) || [];
  if (!written) return undefined;
  const stem = written.replace(/'$/, '');
  return {
    stems: [stem, stem.replace(/(.)\1$/, '$1'), ...(suffix === 'tje' ? [`${stem}t`] : [])],
    ending: suffix + plural,
  };
}

/** The words that a form may come from: "ballen" from "bal", "bomen" from "boom", "huizen" from "huis". */
export function dutchStems(word: string): string[] {
  const small = splitDiminutive(word);
  if (small) return small.stems;
  const stem = word.replace(/(en|e|(?<=')s|(?<=[aeiouy].*e[lmnr]?)s)$/, '').replace(/'$/, '');
  if (stem === word) return [];
  const closed = stem.replace(/z$/, 's').replace(/v$/, 'f');
  const open = /(^|[^aeiou])([aeou])([^aeiou])$/;
  return [closed.replace(/(.)\1$/, '$1'), closed.replace(open, '$1$2$2$3'), stem];
}
