import { spellingReader } from '../spellingRules';
import type { SpellingRule } from '../spellingRules';

/** The syllable is open, which makes a single vowel letter long: "ma-ken", "ze-bra". */
const OPEN = '(?=$|V|[bcdfghjklmnpqrstvwz]V|[bcdfgkptv]rV|[pt]hV)';
/** Not the first syllable, so most likely unstressed. */
const LATER = '(?<=V.*)';
/** At the end of a syllable, b, d, v and z lose their voice. */
const CODA = '(?=$|[stkpf]|ch)';

const plain = (letters: string): SpellingRule[] => [...letters].map((letter) => [`${letter}+`, letter]);

// prettier-ignore
const RULES: SpellingRule[] = [
  ['aai', 'aː j'], ['aa+|ae', 'aː'], ['au', 'ɑu'], ['ai(?=r|n)', 'ɛː'], ['ai(?=l)|ay$', 'eː'], ['a[iy]', 'ɑ j'],
  [`${LATER}age(?=s?$)`, 'aː ʒ ə'], [`a${OPEN}`, 'aː'], ['a', 'ɑ'],
  ['eau', 'oː'], ['eeuw?', 'eː ʋ'], ['ee+', 'eː'], ['eij?|ey(?!$)', 'ɛi'], ['ey', 'i'], [`${LATER}eum$`, 'eː ʏ m'],
  ['eu', 'øː'], ['ea(?=C)', 'i'], [`${LATER}en$`, 'ə'], ['(?<=V.*[^dtkgplmnv]|V[dtkgplmnv]|Vn[st])e(?=ren$)', 'eː'],
  [`${LATER}e(?=ll|tt|ss|[ktfx]$|c|nt$|nt[eis]|pt|st$|rt$|r[kfgmpv]|l[dfkp]|n[gk]|[bdgp]$)`, 'ɛ'],
  [`${LATER}e(?![aoë])`, 'ə'], [`e${OPEN}`, 'eː'], ['e', 'ɛ'], ['é+e?', 'eː'], ['è', 'ɛː'], ['ê', 'ɛː'], ['ën$', 'ə'],
  ['ë(?=$|r)', 'ə'], ['ë', 'ɛ'],
  ['ieuw?', 'i ʋ'], ['ie(?=ë)', 'i j'], ['ie', 'i'], ['(?<=V.*l)ij(?=k(e|er|s|st|ste|heid)?$)', 'ə'], ['ij', 'ɛi'],
  [`${LATER}isch(?=e?$)`, 'i s'], [`${LATER}i(?=g(e|en|er|s|st|heid)?$)`, 'ə'], ['i(?=V)', 'i j'], [`i${OPEN}`, 'i'],
  ['i', 'ɪ'], [`ï${OPEN}`, 'i'], ['ï', 'ɪ'],
  ['ooi', 'oː j'], ['oei', 'u j'], ['oo+', 'oː'], ['oe', 'u'], ['ou(?=r|p|ch|ill|s?$(?<=V.*ous?))', 'u'], ['ou', 'ɑu'],
  ['oi(?=r|l|s|t)', 'ʋ aː'], ['o[iy]', 'ɔ j'], ['oa(?=ch|l|st)', 'oː'], [`o${OPEN}`, 'oː'], ['o', 'ɔ'], ['ö', 'oː'],
  ['uij?|uy', 'œy'], ['uu+', 'y'], [`u(?=w)|u${OPEN}`, 'y'], ['u', 'ʏ'], ['ü', 'y'],
  ['y(?=V)', 'j'], [`y${OPEN}`, 'i'], ['y', 'ɪ'],
  [`b+${CODA}`, 'p'], [`dt|d+${CODA}t?`, 't'], [`v${CODA}`, 'f'], [`z+${CODA}`, 's'],
  ['^ch(?=r|l|aos|em|ir|ol|ron)', 'x'], ['^ch', 'ʃ'], ['(?<=ou|è|an)ch(?=V)', 'ʃ'], ['ch', 'x'], ['cc(?=[eiy])', 'k s'],
  ['c(?=[eiyéè])', 's'], ['c[ckq]?', 'k'], ['ç', 's'],
  ['g+h?', 'x'], ['h(?=V)', 'h'], ['ng', 'ŋ'], ['n(?=[kqx]|c[^eiyh])', 'ŋ'], ['ñ', 'n j'], ['ph', 'f'], ['que$', 'k'],
  ['qu', 'k ʋ'], ['q', 'k'],
  ['sch(?=$|e$|t)', 's'], ['sc(?=[eiyè])', 's'], ['s+j|sh', 'ʃ'], ['(?<=V)s(?=ie|e[elnru]|i[ck]|[ao]|e$)', 'z'],
  ['tch|tsj', 'tʃ'], ['(?<=Vn?)t(?=ies?$|io|ia|ië)', 't s'], ['(?<=[cp])t(?=ies?$|io)', 's'], ['t+h?', 't'],
  ['^w(?=r)', 'v'], ['w+h?', 'ʋ'], ['x+', 'k s'],
  ...plain('bdfjklmnprsvz'),
];

/** Reads one part of a word, without its prefix, by the rules of Dutch spelling. */
export const applyDutchRules = spellingReader('aeiouyéèêëïöü', RULES);
