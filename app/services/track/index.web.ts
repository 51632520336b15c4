import type { TrackFiles } from './types';

// A blob made of blobs shares their bytes, so a clip and a pause are each held once however often they play.
export const trackFiles: TrackFiles = {
  removeStale: () => undefined,
  async render({ bytes, pieces }) {
    const loaded = await Promise.all(
      pieces.map(async ({ offsets, load }) => {
        const blob = new Blob([await load()]);
        return offsets.map((offset) => ({ offset, blob }));
      }),
    );
    const placed = loaded.flat().sort((a, b) => a.offset - b.offset);
    const silences = new Map<number, Blob>();
    const parts = placed.flatMap(({ offset, blob }, index) => {
      const gap = (placed[index + 1]?.offset ?? bytes) - offset - blob.size;
      const silence = silences.get(gap) ?? new Blob([new Uint8Array(gap)]);
      silences.set(gap, silence);
      return [blob, silence];
    });
    const uri = URL.createObjectURL(new Blob(parts, { type: 'audio/wav' }));
    return { uri, discard: () => URL.revokeObjectURL(uri) };
  },
};
