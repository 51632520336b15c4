import { spellingReader } from '../spellingRules';
import type { SpellingRule } from '../spellingRules';

const LONG = '(?=[bcdfgklmnpstvz](e[sd]?|le|ing|er)$)';
const UNSTRESSED = '(?<=VC+)';

/** Consonants that are read as they are written. A doubled letter is one sound. */
const plain = (letters: string): SpellingRule[] => [...letters].map((letter) => [`${letter}+`, letter.toUpperCase()]);

// prettier-ignore
const RULES: SpellingRule[] = [
  ['augh', 'AO1'], ['au|aw(?!V)', 'AO1'], ['air|are$', 'EH1 R'], ['a[iy]', 'EY1'], [`${UNSTRESSED}ar$`, 'ER0'],
  ['ar(?![aeiouyr])', 'AA1 R'], ['a(?=ll$)|al(?=k)', 'AO1'], [`a${LONG}|a(?=tion|nge|ste$)`, 'EY1'],
  ['(?<=V.*)ah?$', 'AH0'], ['a+h(?!V)|aa+|a$', 'AA1'], [`${UNSTRESSED}a(?=[lmns]$)`, 'AH0'], ['ae', 'EY1'],
  ['a', 'AE1'],
  ['eau', 'OW1'], ['eigh', 'EY1'], ['e[ae]r|ere$', 'IH1 R'], [`${UNSTRESSED}ey$`, 'IY0'], ['ey', 'EY1'],
  ['e[aei]e*', 'IY1'], ['e[uw]', 'UW1'], [`${UNSTRESSED}er`, 'ER0'], ['er(?![aeiouyr])', 'ER1'],
  ['(?<=V.*[td])ed$', 'IH0 D'], ['(?<=V.*[pkfshx])ed$', 'T'], ['(?<=V.*[szxhcg])es$', 'IH0 Z'],
  ['(?<=V.*[pktf])es$', 'S'], ['(?<=[aeiou].*|Cy.*)e(?=[sd]?$)', ''], [`e${LONG}|e$|e(?=[oa])`, 'IY1'],
  [`${UNSTRESSED}e(?=[lnt]s?$)`, 'AH0'], ['e', 'EH1'],
  ['igh', 'AY1'], ['(?<=V.*)ie(?=s?$)', 'IY0'], ['ie(?=[sd]?$)', 'AY1'], ['ie', 'IY1'], ['ire$', 'AY1 ER0'],
  ['ir(?![aeiouyr])', 'ER1'], [`i${LONG}`, 'AY1'], ['i(?=V|$)', 'IY0'], ['i', 'IH1'],
  ['oo(?=k)', 'UH1'], ['oor|oar|ore$', 'AO1 R'], ['oo+', 'UW1'], ['o[iy]', 'OY1'], ['ough(?=t)', 'AO1'],
  ['ough', 'OW1'], [`${UNSTRESSED}ous$`, 'AH0 S'], [`${UNSTRESSED}ou?r$`, 'ER0'], ['ow$|o[ae]|oh(?!V)', 'OW1'],
  ['ou$', 'UW1'], ['o[uw]', 'AW1'], ['o(?=r)', 'AO1'], [`o${LONG}|o(?=ld|$|C[aiouy]$)`, 'OW1'],
  [`${UNSTRESSED}o(?=[nm]s?$)`, 'AH0'], ['o', 'AA1'],
  ['ur(?![aeiouy])r?', 'ER1'], [`u${LONG}|u[ei]|u(?=$|V|C[aiouy])`, 'UW1'], ['u', 'AH1'],
  ['(?<=C)ye$', 'AY1'], ['y(?=[aeiou])', 'Y'], ['(?<=V.*)y$', 'IY0'], [`y${LONG}|y$`, 'AY1'], ['y', 'IH1'],
  ['ch(?=[rl])|ck|cq', 'K'], ['ch', 'CH'], ['cc(?=[eiy])', 'K S'], ['(?<=V)ci(?=[aou])', 'SH'], ['c(?=[eiy])', 'S'],
  ['c+', 'K'],
  ['dg(?=[eiy])', 'JH'], ['^gn|gn$', 'N'], ['^gh|gue$|gu(?=[ei])', 'G'], ['gh', ''], ['g(?=e|y|i[ao])', 'JH'],
  ['h(?=V)|^h', 'HH'], ['j+', 'JH'], ['^kn', 'N'], ['(?<=C)le(?=[sd]?$)', 'AH0 L'], ['mb$|mn$', 'M'],
  ['ng(?=es?$)', 'N JH'], ['ng(?=[aeiouylr])', 'NG G'], ['ng|n(?=[kqx]|c(?![eiyh]))', 'NG'], ['ph', 'F'],
  ['^p(?=[snt])', ''], ['que$', 'K'], ['qu', 'K W'], ['q+', 'K'],
  ['sch(?=V)', 'S K'], ['sc?h+|ssi(?=on)', 'SH'], ['sc(?=[eiy])', 'S'], ['(?<=V)si(?=on)', 'ZH'],
  ['(?<=[oi]|ee)s(?=e$)', 'Z'], ['(?<=[bdglmnrvw]|..[ye])s$', 'Z'],
  ['tch', 'CH'], ['(?<=V)th(?=e$)', 'DH'], ['th', 'TH'], ['(?<=V.*)ti(?=on|a|ous)', 'SH'], ['ture$', 'CH ER0'],
  ['^wr', 'R'], ['wh', 'W'], ['^x', 'Z'], ['x+', 'K S'], ['zh', 'ZH'],
  ...plain('bdfgklmnprstvwz'),
];

/** Reads a name or a nonsense word the way English spelling suggests, in ARPAbet. */
export const guessEnglish = spellingReader('aeiouy', RULES);
