// The dictionary is American. British vowels that American English merged are told apart again by their spelling.
import { items, table } from '../table';
import { americanPhone } from './american';
import type { Arpabet } from './dictionary';

const isVowelSymbol = (symbol: string | undefined): boolean => symbol?.length === 3;

/** Where each of a word's vowel sounds starts in its spelling. */
function vowelLetterStarts(word: string, count: number): number[] {
  const starts: number[] = [];
  const groups = /(?<!q)[aeiou]+(?:[wy](?![aeiou]))?|[aeio]+|y(?![aeiou])/g;
  for (let group = groups.exec(word); group; group = groups.exec(word)) starts.push(group.index);
  for (let at = starts.length - 1; at > 0 && starts.length > count; at--) {
    const start = starts[at] ?? 0;
    const silentE = /^e[sd]?$/.test(word.slice(start)) || /^[aeiouy][^aeiouy]e[^aeiouyr]/.test(word.slice(start - 2));
    if (silentE) starts.splice(at, 1);
  }
  for (let at = 0; at < starts.length && starts.length < count; at++) {
    const start = starts[at] ?? 0;
    if (/^(i[aeou]|e[ao]|u[aei]|o[ae])/.test(word.slice(start))) starts.splice(++at, 0, start + 1);
  }
  return starts;
}

/** Words, and parts of words, whose "a" is long in the south of England. */
const BATH_WORDS = new RegExp(
  items(`after ^ask answer aunt basket bath blast branch cal[fv] can't cast chan[ct] clas[ps](?!ic) command craft danc
    demand disaster draft fast flask france gasp giraffe glanc glass graph$ grass hal[fv] ^last laugh mask mast nasty
    pass(?!en|a|i[ov]) past(?![aer]) ^path plant plaster pranc ^raft rascal rasp rather [sx]ample staff task vast`).join(
    '|',
  ),
);
const BEFORE_DROPPED_R = table('AA=ɑː AO=ɔː OW=ɔː IH=ɪə IY=ɪə EH=ɛə EY=ɛə AE=ɛə UH=ʊə UW=ʊə');
const LONG = table('IY=iː UW=uː OW=əʊ ER=ɜː');

interface Surroundings {
  word: string;
  /** The spelling up to the vowel's letters, and from them on. */
  before: string;
  spelt: string;
  next: string | undefined;
  afterNext: string | undefined;
}

function vowelBeforeSoundedR(vowel: string, { word, before, spelt }: Surroundings): string | undefined {
  if (vowel === 'AA' || vowel === 'AO') {
    if (/^o(rr|r(ang|est|al$|ig|eign))/.test(spelt) || (/(w|qu)$/.test(before) && spelt.startsWith('arr'))) return 'ɒ';
    return BEFORE_DROPPED_R.get(vowel);
  }
  if (vowel === 'EH') {
    if (/^(ai|ea|ei|ae|ar(e|y|i(ng|e|um|ous|a)))/.test(spelt) || word === 'sarah') return 'ɛə';
    return spelt.startsWith('a') ? 'æ' : 'ɛ';
  }
  return (vowel === 'IH' || vowel === 'IY') && spelt.startsWith('e') ? 'ɪə' : undefined;
}

function britishVowel(symbol: string, around: Surroundings): string {
  const { word, before, spelt, next, afterNext } = around;
  const vowel = symbol.slice(0, 2);
  if (symbol === 'ER0') return 'ə';
  if (symbol === 'AE0' && /^ad[mv]/.test(spelt)) return 'ə';
  if (next === 'R' && !(symbol.endsWith('0') && isVowelSymbol(afterNext))) {
    const coloured = isVowelSymbol(afterNext) ? vowelBeforeSoundedR(vowel, around) : BEFORE_DROPPED_R.get(vowel);
    const weakEnding = /[aeiouy].*[aeiouy]/.test(before) ? /^(ar|or|err)(y|ies)$/ : /^err(y|ies)$/;
    if (/[aeiouy]/.test(before) && weakEnding.test(spelt)) return 'ə';
    if (coloured) return coloured;
  }
  if (vowel === 'AA' || vowel === 'AO') {
    if (/^(aw|au|oa|ought|al[lkt]|ater)/.test(spelt) && !/^alle|^allo/.test(spelt)) return 'ɔː';
    if (!spelt.startsWith('a') || /(wh?|qu)$/.test(before)) return 'ɒ';
    return vowel === 'AO' ? 'ɔː' : 'ɑː';
  }
  if (symbol === 'AE1' && /^a(u|l[fv]|[fs]|th|n[cst']|nd$|mp|ph)/.test(spelt) && BATH_WORDS.test(word)) return 'ɑː';
  if (symbol === 'ER1' && isVowelSymbol(next) && /^([ou]rr|our|or)/.test(spelt) && !/^(fur|pur|blur)r/.test(word))
    return 'ʌ';
  if (symbol === 'AH0' && next && next !== 'L' && /^(i(?![aeou])|(ets?|e[sd]|ages?|ange)$)/.test(spelt)) return 'ɪ';
  if (symbol === 'IY0') return !next || isVowelSymbol(next) || (next === 'Z' && !afterNext) ? 'i' : 'ɪ';
  return LONG.get(vowel) ?? americanPhone(symbol);
}

/** Southern British English: no /r/ unless a vowel follows, its own vowels, and a /j/ in "new" and "tuna". */
export function toBritish(word: string, symbols: Arpabet): string[] {
  const starts = vowelLetterStarts(word, symbols.filter(isVowelSymbol).length);
  const phones: string[] = [];
  let vowels = 0;
  symbols.forEach((symbol, at) => {
    const [previous = '', next] = [symbols[at - 1], symbols[at + 1]];
    if (!isVowelSymbol(symbol)) {
      if (symbol !== 'R' || isVowelSymbol(next) || !starts.length) phones.push(americanPhone(symbol));
      else if (/^(AY|AW|OY)/.test(previous)) phones.push('ə');
      return;
    }
    const start = starts[Math.min(vowels++, starts.length - 1)] ?? 0;
    const spelt = word.slice(start);
    if (/^U[WH]/.test(symbol) && /^(T|D|N|TH)$/.test(previous) && /^(u|e[uw])/.test(spelt)) phones.push('j');
    phones.push(britishVowel(symbol, { word, before: word.slice(0, start), spelt, next, afterNext: symbols[at + 2] }));
    if (symbol.startsWith('ER') && isVowelSymbol(next)) phones.push('r');
  });
  return phones;
}
