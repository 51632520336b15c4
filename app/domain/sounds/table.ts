/** The items of a list that is written with white space between them. */
export const items = (text: string): string[] => text.split(/\s+/).filter(Boolean);

/** Reads `key=value` items. */
export const table = (text: string): Map<string, string> =>
  new Map(items(text).map((item) => item.split('=') as [string, string]));

/** Puts work off until it is first needed, so that loading a module stays quick. */
export function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}
