import { table } from '../table';

const IRREGULAR = table(`mice=mouse feet=foot teeth=tooth geese=goose men=man women=woman children=child leaves=leaf
  knives=knife wolves=wolf kitty=kitten grandmother=grandma grandfather=grandpa`);

/** The words that a stem can stand for once an ending is taken off: "hopp", "bak", "puppi". The likeliest is first. */
export function stemSpellings(stem: string, ending: string): string[] {
  if (/^['s]/.test(ending)) return [stem];
  if (/([^aeiou])\1$/.test(stem)) return [stem, stem.slice(0, -1)];
  if (stem.endsWith('i')) return [stem.replace(/i$/, 'y'), stem];
  return /[^aeiou][aeiou][^aeiouwxy]$/.test(stem) ? [`${stem}e`, stem] : [stem, `${stem}e`];
}

export function englishStems(word: string): string[] {
  const irregular = IRREGULAR.get(word);
  if (irregular) return [irregular];
  return [/'?s$/, /(es|ed|ing|y|ie)$/].flatMap((ending) => {
    const match = ending.exec(word);
    return match ? stemSpellings(word.slice(0, match.index), match[0]) : [];
  });
}
