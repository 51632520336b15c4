import { readFileSync } from 'node:fs';
import { makeClip } from '@/domain/audio/makeClip';
import { createTake } from '@/domain/audio/take';
import { readWav } from '@contract/wav';

const LONGEST_SECONDS = 600;

function keptPart(file: string): object {
  const { samples, sampleRate } = readWav(readFileSync(file));
  const seconds = samples.length / sampleRate;
  if (seconds > LONGEST_SECONDS) throw new Error(`A take can be up to ${LONGEST_SECONDS} seconds long.`);
  const take = createTake(sampleRate, seconds);
  take.add(samples);
  const clip = makeClip(take);
  return 'rejected' in clip ? clip : { startMs: clip.startMs, endMs: clip.endMs };
}

export function* inspect(files: string[]): Iterable<object> {
  if (files.length === 0) throw new Error('Usage: inspect clip FILE.wav…');
  for (const file of files) {
    try {
      yield keptPart(file);
    } catch (cause) {
      throw new Error(`${file}: ${(cause as Error).message}`, { cause });
    }
  }
}
