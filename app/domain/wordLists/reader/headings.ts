// Headings speak of the list rather than belong to it.
import { setOf, tokensOf } from './vocabulary';

/** Therapists' terms, which no toddler is given to listen to. */
const TERMS = setOf(`
  initial medial initiaal mediaal finaal initiale mediale finale
  wordlist worksheet articulation phonology phonological phoneme auditory bombardment minimal fronting gliding
  velars alveolars bilabials fricatives affricates plosives nasals liquids fricatieven plosieven
  syllable syllables consonant consonants vowel vowels blends clusters cvc cvcv slp slt ccc therapy pathologist ipa
  woordjes woorden luisterlijst luisterwoorden werkblad oefenblad logopedie logopediepraktijk logopedist logopediste
  articulatie auditief auditieve minimale lettergreep lettergrepen klank klanken instructions instructies
`);
const COMPOUND =
  /.(?:syllabic|lettergrepige?|vocalic|woorden|woordjes|klank|klanken|positie)$|^(?:woorden|oefen|huiswerk|luister).{4}/;

/** Ordinary words that make a heading in company: "K words", "Final position", "Home practice". */
const HINTS = setOf(`
  word words final position positions sound sounds target targets homework practice practise listening speech
  phrases sentences pairs list lists week weekly level clinic beginning middle end start ending starting name date
  woord lijst huiswerk positie begin midden eind einde vooraan achteraan middenin zinnen zinnetjes paren doel oefenen naam datum
`);
const GLUE = setOf(`
  the a of at in with for and this next last my new extra bonus home week's sh ch th ng zh sch
  de het van aan met voor en deze volgende nieuwe thuis
`);
const ALWAYS_IN_COMPANY = setOf('words homework huiswerk clinic');

const SOUND = /(?:^|[\s(-])(?:\/[^\s/]{1,3}\/|\[[^\s\]]{1,2}\](?= \p{L}))/u;
const OWNED = /['’]s (?:list|lijst)|^(?:list|lijst|lijstje) (?:for|van|voor) /i;
const COUNTED =
  /\b(?:week|wk|day|dag|list|lijst|set|level|niveau|session|sessie|les|lesson|part|deel|step|stap|groep|group|sheet|blad|cycle|cyclus)(?: ?#?\d| [a-d]$)/i;

export const isTerm = (token: string): boolean => TERMS.has(token) || COMPOUND.test(token);

/** It may head a list or be on it: "final", "words", "at the end". Its surroundings decide. */
export function mayBeLabel(lowerCase: string): boolean {
  if (!lowerCase.includes(' ')) return HINTS.has(lowerCase);
  const others = lowerCase.split(' ').filter((token) => !GLUE.has(token));
  return others.length === 1 && HINTS.has(others[0]!);
}

/** A consonant or a cluster, as it is spelt. */
export const isSoundName = (token: string): boolean =>
  /^(?:[b-df-hj-np-tv-z]|[sct]h|ng|s[cklmnptw]|[bcfgkp][lr]|[dt]r|s(?:ch|[cpt]r|pl))$/i.test(token);

export function isHeading(text: string): boolean {
  const tokens = tokensOf(text);
  if (tokens.some(isTerm) || COUNTED.test(text) || SOUND.test(text) || OWNED.test(text)) return true;
  if (tokens.length < 2) return false;
  if (tokens.some((token) => ALWAYS_IN_COMPANY.has(token))) return true;
  const others = tokens.filter((token) => !GLUE.has(token) && token.length > 1 && !/^\d/.test(token));
  const namesSound = tokens.some(isSoundName);
  return others.length > (namesSound ? 0 : 1) && others.every(mayBeLabel);
}
