import { text } from 'node:stream/consumers';
import { pronounce } from '@/domain/sounds';
import { LANGUAGES, languageSchema } from '@contract/sounds';

export async function inspect(args: string[]): Promise<object[]> {
  const language = languageSchema.safeParse(args[0]).data;
  if (!language || args.length > 1) throw new Error(`Usage: inspect sounds ${LANGUAGES.join('|')} < words, one a line`);
  const words = (await text(process.stdin)).split(/\r\n?|\n/).map((line) => line.trim());
  return words.filter(Boolean).map((word) => {
    const { phones, guessed } = pronounce(language, word);
    return { word, phones, guessed };
  });
}
