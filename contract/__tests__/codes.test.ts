import fc from 'fast-check';
import { CODE_ALPHABET, codeSchema, readQrPayload, readTypedCode, writeQrPayload } from '../codes';

const SEEDED = { seed: 11, numRuns: 1000 };
const codes = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 6, maxLength: 6 });
const anyText = fc.string({ unit: 'binary' });

test('reads a code whatever its case, spaces and dashes', () => {
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '–', '\u00a0', '\u200e', '\n'), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(codes, gaps, fc.boolean(), (code, gap, lower) => {
      const typed = [...(lower ? code.toLowerCase() : code)].map((character, i) => gap[i] + character).join('');
      expect(readTypedCode(typed)).toEqual({ ok: true, code });
    }),
    SEEDED,
  );
});

test.each([
  ['ABC0DE', 'never contain “0”'],
  ['abcode', 'never contain “O”'],
  ['ABC1', 'never contain “1”'],
  ['ABCDß', 'never contain “ß”'],
  ['ABCDE🐭', 'never contain “🐭”'],
  ['ABC DE', 'this has 5'],
  ['ABCDEFG', 'this has 7'],
  [' - ', 'Type the six-character code'],
])('says what is wrong with "%s"', (typed, message) => {
  expect(readTypedCode(typed)).toEqual({ ok: false, message: expect.stringContaining(message) });
});

test('never lets through what the server would refuse as malformed', () => {
  fc.assert(
    fc.property(codes, anyText, fc.nat(6), (code, noise, at) => {
      const reading = readTypedCode(code.slice(0, at) + noise + code.slice(at + 1));
      return !reading.ok || codeSchema.safeParse(reading.code).success;
    }),
    SEEDED,
  );
});

test('reads its own QR codes, and points the other kind to its screen', () => {
  fc.assert(
    fc.property(codes, (code) => {
      expect(readQrPayload('therapist', writeQrPayload('therapist', code))).toEqual({ ok: true, code });
      expect(readQrPayload('pairing', writeQrPayload('pairing', code))).toEqual({ ok: true, code });
      expect(readQrPayload('therapist', writeQrPayload('pairing', code)).message).toContain('Family devices');
      expect(readQrPayload('pairing', writeQrPayload('therapist', code)).message).toContain('Link therapist');
    }),
    SEEDED,
  );
});

test('any other QR code is foreign, even one that holds ours', () => {
  fc.assert(
    fc.property(codes, fc.string({ unit: 'binary', minLength: 1 }), (code, noise) => {
      const ours = writeQrPayload('therapist', code);
      for (const payload of ['', noise, code, noise + ours, ours + noise, ours.slice(0, -1), `${ours.slice(0, -1)}0`]) {
        expect(readQrPayload('therapist', payload)).toEqual({
          ok: false,
          message: 'This QR code is not from this app.',
        });
      }
    }),
    SEEDED,
  );
});
