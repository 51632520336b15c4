import fc from 'fast-check';
import { readWav, WAV_HEADER_BYTES, writeWav } from '../wav';

const SEEDED = { seed: 7, numRuns: 500 };
const samples = fc.int16Array({ maxLength: 200 });
const good = () => Buffer.from(writeWav(Int16Array.of(1, -2, 3), 48000));

test('writes the plain header, byte for byte', () => {
  expect(good().toString('hex')).toBe(
    '524946462a00000057415645' + '666d7420100000000100010080bb00000077010002001000' + '64617461060000000100feff0300',
  );
});

test('reads back what it wrote, at any rate and wherever the file sits in memory', () => {
  fc.assert(
    fc.property(samples, fc.integer({ min: 8000, max: 192000 }), fc.nat(3), (sound, sampleRate, offset) => {
      const file = Buffer.concat([Buffer.alloc(offset), writeWav(sound, sampleRate)]).subarray(offset);
      expect(readWav(file)).toEqual({ sampleRate, samples: sound });
    }),
    SEEDED,
  );
});

test('skips other chunks, with their padding', () => {
  const chunk = Buffer.from('LIST\x03\0\0\0abc\0', 'latin1');
  const file = Buffer.concat([good().subarray(0, 36), chunk, good().subarray(36), chunk]);
  expect([...readWav(file).samples]).toEqual([1, -2, 3]);
});

test('reads to the end of a file that was written to a pipe', () => {
  expect([...readWav(good().fill(0xff, 40, 44)).samples]).toEqual([1, -2, 3]);
});

test.each([
  [0, 0, 'not a WAV'],
  [16, 8, 'format is incomplete'],
  [20, 3, 'plain PCM'],
  [22, 2, '2 channels'],
  [24, 0, 'sample rate: 0 Hz'],
  [34, 24, '24-bit'],
  [40, 5, 'middle of a sample'],
  [42, 0x7fff, 'cut short'],
  [12, 0, 'does not state its format'],
])('names the cause when byte %i is %i', (at, value, cause) => {
  const file = good();
  file.writeUInt16LE(value, at);
  expect(() => readWav(file)).toThrow(cause);
});

test('refuses every truncation', () => {
  for (let length = 0; length < good().length; length++) {
    expect(() => readWav(good().subarray(0, length))).toThrow(/cut short|not a WAV/);
  }
});

test('a damaged header gives a plain error, or samples from within the file', () => {
  const damage = fc.array(fc.tuple(fc.nat(WAV_HEADER_BYTES - 1), fc.nat(255)), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(samples, damage, (sound, changes) => {
      const file = writeWav(sound, 48000);
      for (const [at, value] of changes) file[at] = value;
      try {
        return readWav(file).samples.length <= sound.length;
      } catch (error) {
        return error.name === 'Error' && error.message.includes('WAV file');
      }
    }),
    { ...SEEDED, numRuns: 5000 },
  );
});
