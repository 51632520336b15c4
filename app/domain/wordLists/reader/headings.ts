// Headings speak of the list rather than belong to it.
import { setOf, tokensOf } from './vocabulary';

/** Therapists' terms, which no toddler is given to listen to. */
const TERMS = setOf(`
  initial medial initiaal mediaal finaal initiale mediale finale beginpositie middenpositie eindpositie
  wordlist worksheet articulation phonology phonological phoneme auditory bombardment minimal fronting gliding
  syllable syllables consonant consonants vowel vowels blends clusters cvc cvcv slp slt ccc therapy pathologist ipa
  woordjes woorden luisterlijst luisterwoorden werkblad oefenblad logopedie logopediepraktijk logopedist logopediste
  articulatie auditief auditieve minimale lettergreep lettergrepen klank klanken instructions instructies
`);
const DUTCH_COMPOUND = /.(?:woorden|woordjes|klank|klanken)$|^(?:woorden|oefen|huiswerk|luister).{4}/;

/** Ordinary words that make a heading in company: "K words", "Final position", "Home practice". */
const HINTS = setOf(`
  word words final position positions sound sounds target targets homework practice practise listening speech
  phrases sentences pairs list lists week weekly level clinic beginning middle end start ending starting
  woord lijst huiswerk positie begin midden eind einde vooraan achteraan middenin zinnen zinnetjes paren doel oefenen
`);
const GLUE = setOf(`
  the a of at in with for and this next last my new extra bonus home week's sh ch th ng zh sch
  de het van aan met voor en deze volgende nieuwe thuis
`);
const ALWAYS_IN_COMPANY = setOf('words homework huiswerk clinic');

const SOUND = /(?:^|[\s(-])(?:\/[^\s/]{1,3}\/|\[[^\s\]]{1,2}\](?= \p{L}))/u;
const COUNTED =
  /\b(?:week|wk|day|dag|list|lijst|set|level|niveau|session|sessie|les|lesson|part|deel|step|stap|groep|group|sheet|blad) ?#?\d/i;

export const isTerm = (token: string): boolean => TERMS.has(token) || DUTCH_COMPOUND.test(token);

/** One word that may head a list or be on it: "Final", "Words". Its surroundings decide. */
export const mayBeLabel = (token: string): boolean => HINTS.has(token);

export function isHeading(text: string): boolean {
  const tokens = tokensOf(text);
  if (tokens.some(isTerm) || COUNTED.test(text) || SOUND.test(text) || /['’]s (?:list|lijst)/i.test(text)) return true;
  if (tokens.length < 2) return false;
  if (tokens.some((token) => ALWAYS_IN_COMPANY.has(token))) return true;
  const others = tokens.filter((token) => !GLUE.has(token) && token.length > 1 && !/^\d/.test(token));
  const namesSound = tokens.some((token) => /^(?:[b-df-hj-np-tv-z]|[sct]h|ng)$/.test(token));
  return others.length > (namesSound ? 0 : 1) && others.every(mayBeLabel);
}
