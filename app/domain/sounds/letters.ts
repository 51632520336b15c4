/** "café" as "cafe". */
export const withoutAccents = (text: string): string =>
  /[^ -~]/.test(text) ? text.normalize('NFD').replace(/[\u0300-\u036F]/g, '') : text;
