import { readFileSync } from 'node:fs';
import { readWordList } from '@/domain/wordLists';

export function* inspect(files: string[]): Iterable<object> {
  if (files.length === 0) throw new Error('Usage: inspect words FILE…');
  for (const file of files) {
    const { words, setAside, limit } = readWordList(readText(file));
    if (limit) throw new Error(`${file}: ${limit}`);
    yield { words, setAside };
  }
}

function readText(file: string): string {
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${file} is not UTF-8 text. Save it as UTF-8 and try again.`);
  }
}
