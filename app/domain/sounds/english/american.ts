import { table } from '../table';
import type { Arpabet } from './dictionary';

const IPA = table(`CH=tʃ DH=ð HH=h JH=dʒ NG=ŋ SH=ʃ TH=θ Y=j ZH=ʒ AA=ɑ AE=æ AH=ʌ AH0=ə AO=ɔ AW=aʊ AY=aɪ EH=ɛ ER=ɜ ER0=ə
  EY=eɪ IH=ɪ IY=i OW=oʊ OY=ɔɪ UH=ʊ UW=u`);

export const americanPhone = (symbol: string): string =>
  IPA.get(symbol) ?? IPA.get(symbol.slice(0, 2)) ?? symbol.toLowerCase();

/** An r-coloured vowel is written as a vowel and /r/, so that "tiger" ends in /r/ as it does for a therapist. */
export function toAmerican(symbols: Arpabet): string[] {
  const phones: string[] = [];
  symbols.forEach((symbol, at) => {
    const beforeR = symbols[at + 1] === 'R';
    phones.push(symbol === 'IY1' && beforeR ? 'ɪ' : americanPhone(symbol));
    if (symbol.startsWith('ER') && !beforeR) phones.push('r');
  });
  return phones;
}
