import type { Language } from '@contract/sounds';
import { table } from './table';

export interface PhoneKey {
  phone: string;
  example: string;
  kind: 'consonant' | 'vowel';
}

const ENGLISH_CONSONANTS = `p=pig b=ball t=toe d=dog k=cat g=goat m=moon n=nose ŋ=ring f=fish v=van θ=thumb ð=this
  s=sun z=zoo ʃ=shoe ʒ=treasure h=hat tʃ=chair dʒ=jam l=leaf r=rain w=web j=yes`;

const INVENTORIES: Record<Language, Record<PhoneKey['kind'], string>> = {
  'en-US': {
    consonant: ENGLISH_CONSONANTS,
    vowel: `i=bee ɪ=pig eɪ=cake ɛ=bed æ=cat ɑ=sock ɔ=saw oʊ=boat ʊ=book u=moon ʌ=cup ə=sofa ɜ=bird aɪ=kite aʊ=cow
      ɔɪ=toy`,
  },
  'en-GB': {
    consonant: ENGLISH_CONSONANTS,
    vowel: `iː=bee i=happy ɪ=pig eɪ=cake ɛ=bed æ=cat ɑː=car ɒ=sock ɔː=saw əʊ=boat ʊ=book uː=moon ʌ=cup ə=sofa ɜː=bird
      aɪ=kite aʊ=cow ɔɪ=toy ɪə=ear ɛə=bear ʊə=cure`,
  },
  nl: {
    consonant: `p=pop b=bal t=teen d=deur k=koe m=maan n=neus ŋ=ring f=fiets v=vis s=sok z=zon ʃ=sjaal ʒ=garage x=geit
      h=huis l=lamp r=raam ʋ=wip j=jas g=goal tʃ=ketchup dʒ=jungle`,
    vowel: `ɑ=bal aː=maan ɛ=bed eː=teen ɪ=vis i=fiets ɔ=pop oː=boot ʏ=bus y=muur u=koe øː=neus ə=de ɛi=ijs œy=huis
      ɑu=touw ɛː=crème`,
  },
};

/** Every phone of a language with an example word, consonants first: the keys for correcting a pronunciation. */
export const phoneKeys = (language: Language): PhoneKey[] =>
  (['consonant', 'vowel'] as const).flatMap((kind) =>
    [...table(INVENTORIES[language][kind])].map(([phone, example]) => ({ phone, example, kind })),
  );

const VOWEL_LETTERS = 'aeiouyæɑɒɔəɘɚɛɜɝɐɤɨɪɯɵɶʉʊʌʏøœ';
export const isVowel = (phone: string | undefined): boolean => !!phone && VOWEL_LETTERS.includes(phone.charAt(0));

const LOOK_ALIKES = table('ɡ=g ɹ=r ɾ=r ʀ=r ʁ=r ɫ=l ʧ=tʃ ʤ=dʒ ɣ=x χ=x');

/** A phone as this app writes it, given any of the usual ways to write it in IPA. */
export function standardPhone(language: Language, written: string): string {
  const bare = written.replace(/[/[\]\s\u035C\u0361]/g, '').replace(':', 'ː');
  if (language === 'nl' && bare === 'w') return 'ʋ';
  return LOOK_ALIKES.get(bare) ?? bare;
}

/** Splits IPA that is written without spaces. A full stop keeps two phones from being read as one. */
export const splitPhones = (ipa: string): string[] => ipa.match(/tʃ|dʒ|[eaɔ]ɪ|[oəa]ʊ|[ɪɛʊ]ə|ɛi|œy|ɑu|[^.]ː?/g) ?? [];

/** Phones as a therapist writes them: "/kæt/". */
export const transcribe = (phones: readonly string[]): string => `/${phones.join('')}/`;

/** Joins the parts of a word or phrase. A consonant that ends one and starts the next is said once: "bus stop". */
export const joinPhones = (first: readonly string[], second: readonly string[]): string[] =>
  first.concat(first[first.length - 1] === second[0] && !isVowel(second[0]) ? second.slice(1) : second);

/** The ways to say one word, the likeliest first. */
export interface Readings {
  variants: string[][];
  guessed: boolean;
}
