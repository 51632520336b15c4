import { getStringAsync } from 'expo-clipboard';

/** The copied text. iOS reports a refusal as an empty clipboard, so that message covers both. */
export async function copiedText(): Promise<string> {
  const text = await getStringAsync().catch((cause: unknown) => {
    throw new Error('Pasting was not allowed. Press and hold in the field, then choose Paste.', { cause });
  });
  if (!text.trim()) throw new Error('There is nothing to paste. Copy the words first, and allow pasting if asked.');
  return text;
}
