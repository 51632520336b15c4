import { z } from 'zod';
import { typedLine, wordKey } from './text';

export const LANGUAGES = ['en-US', 'en-GB', 'nl'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Accents of one spoken language share their words and recordings. */
export type SpokenLanguage = 'en' | 'nl';
export const spokenLanguage = (language: Language): SpokenLanguage => (language === 'nl' ? 'nl' : 'en');

/** A library holds one word for each key. */
export const libraryKey = (language: Language, text: string): string => `${spokenLanguage(language)}:${wordKey(text)}`;

export const POSITIONS = ['initial', 'medial', 'final', 'any'] as const;
export const positionSchema = z.enum(POSITIONS);
export type Position = z.infer<typeof positionSchema>;

export const MAX_PHONES = 120;
const MAX_OWN_SOUNDS = 12;
const MAX_OWN_SOUND_LENGTH = 30;

/** One speech sound in IPA. An affricate, a diphthong or a long vowel is one item. */
const phoneSchema = z.string().regex(/^[\p{L}\p{M}]{1,8}$/u, 'A sound is written in IPA letters.');
/** A whole pronunciation. Empty for a word in a script that the app cannot read. */
export const phonesSchema = z.array(phoneSchema).max(MAX_PHONES, `A word can have up to ${MAX_PHONES} sounds.`);

export const soundsFromSchema = z.enum(['dictionary', 'guess', 'therapist']);
export type SoundsFrom = z.infer<typeof soundsFromSchema>;

/** The name of a sound that a therapist made up, such as "rolled r". Words are tagged with these names. */
export const ownSoundNameSchema = typedLine('sound name', MAX_OWN_SOUND_LENGTH);
export const ownSoundsSchema = z
  .array(ownSoundNameSchema)
  .max(MAX_OWN_SOUNDS, `A word can have up to ${MAX_OWN_SOUNDS} sounds of your own.`);

export const CLUSTER_FAMILIES = ['s-clusters', 'l-clusters', 'r-clusters'] as const;
export type ClusterFamily = (typeof CLUSTER_FAMILIES)[number];

// The prefix keeps a therapist's own "r" apart from the IPA consonant.
const OWN_PREFIX = 'own:';
/** The `sound` of a target, for a therapist's own sound. */
export const ownSound = (name: string): string => OWN_PREFIX + name;
/** The name of a therapist's own sound, or null for any other sound. */
export const ownSoundName = (sound: string): string | null =>
  sound.startsWith(OWN_PREFIX) ? sound.slice(OWN_PREFIX.length) : null;

function isTargetSound(sound: string): boolean {
  const name = ownSoundName(sound);
  if (name !== null) return ownSoundNameSchema.safeParse(name).data === name;
  return CLUSTER_FAMILIES.some((family) => family === sound) || phoneSchema.safeParse(sound).success;
}

export const targetSchema = z.object({
  /** An IPA consonant ("ʃ"), a cluster family ("s-clusters") or `ownSound(name)`. */
  sound: z.string().refine(isTargetSound, 'Choose a sound, a group of clusters or a sound of your own.'),
  position: positionSchema,
});
export type Target = z.infer<typeof targetSchema>;
