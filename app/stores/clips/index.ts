import { create } from 'zustand';
import { CLIP_SAMPLE_RATE, readWav, WAV_HEADER_BYTES } from '@contract/wav';
import type { ClipPath } from '@/domain/records/clipPaths';
import { clipFiles } from '@/services/clipFiles';
import { saveFailure } from '@/services/saveFailure';

/** The clips that are really on this device, with their sizes in bytes. */
export const useClips = create<ReadonlyMap<ClipPath, number>>(() => new Map());

function forget(paths: ClipPath[]): void {
  const left = new Map(useClips.getState());
  for (const path of paths) left.delete(path);
  useClips.setState(left, true);
}

export async function loadClips(): Promise<void> {
  const stored = await clipFiles.list();
  useClips.setState(new Map(stored.filter(([, bytes]) => bytes > WAV_HEADER_BYTES)), true);
}

export async function saveClip(path: ClipPath, wav: Uint8Array): Promise<void> {
  await clipFiles.write(path, wav).catch((error: unknown) => Promise.reject(saveFailure(error)));
  useClips.setState(new Map(useClips.getState()).set(path, wav.length), true);
}

function isPlayable(wav: Uint8Array): boolean {
  try {
    const { sampleRate, samples } = readWav(wav);
    return sampleRate === CLIP_SAMPLE_RATE && samples.length > 0;
  } catch {
    return false;
  }
}

/** A damaged clip is removed, so that its word is recorded or downloaded again. */
export async function readClip(path: ClipPath): Promise<Uint8Array<ArrayBuffer>> {
  const wav = await clipFiles.read(path);
  if (wav && isPlayable(wav)) return wav;
  forget([path]);
  await clipFiles.remove([path]);
  throw new Error('A recording is missing from this device.');
}

export async function removeClips(paths: ClipPath[]): Promise<void> {
  if (paths.length === 0) return;
  await clipFiles.remove(paths);
  forget(paths);
}
