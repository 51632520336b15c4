import { makeWordBank, pickForMe } from '@/domain/builder';
import { phoneKeys, standardPhone } from '@/domain/sounds';
import { CLUSTER_FAMILIES, LANGUAGES, languageSchema, POSITIONS, positionSchema } from '@contract/sounds';

export function inspect(args: string[]): object[] {
  const language = languageSchema.safeParse(args[0]).data;
  const position = positionSchema.safeParse(args[2]).data;
  if (!language || !position || args.length > 3) {
    throw new Error(`Usage: inspect suggest ${LANGUAGES.join('|')} SOUND ${POSITIONS.join('|')}`);
  }
  const sound = standardPhone(language, args[1] ?? '');
  const consonants = phoneKeys(language).flatMap(({ phone, kind }) => (kind === 'consonant' ? phone : []));
  const sounds = [...consonants, ...CLUSTER_FAMILIES];
  if (!sounds.includes(sound))
    throw new Error(`"${args[1]}" is no target in ${language}. Choose from: ${sounds.join(' ')}`);
  const { words } = pickForMe(makeWordBank(language, []), { target: { sound, position } });
  return [{ words: words.map(({ text }) => text) }];
}
