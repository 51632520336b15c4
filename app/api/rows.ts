import { replaceEqualDeep } from '@tanstack/react-query';
import { z, type ZodType } from 'zod';
import { breathe } from '@/domain/turns';
import { ApiError } from './http';

const SLICE_MS = 12;

export const uncheckedRows = z.array(z.unknown());

export const isSame = (a: unknown, b: unknown): boolean => replaceEqualDeep(a, b) === a;

/**
 * Checks the rows of a long reply without holding up the screen. A row that equals a known one is neither checked
 * again nor replaced, and an unchanged reply gives `known` itself.
 */
export async function checkRows<Row extends { id: string }>(
  rows: unknown[],
  schema: ZodType<Row>,
  known: Row[] = [],
): Promise<Row[]> {
  const byId = new Map<unknown, Row>(known.map((row) => [row.id, row]));
  const checked: Row[] = [];
  let pauseAt = Date.now() + SLICE_MS;
  for (const row of rows) {
    const before = byId.get((row as Partial<Row> | null)?.id);
    const next = before && isSame(before, row) ? before : schema.safeParse(row).data;
    if (!next) throw new ApiError();
    checked.push(next);
    if (Date.now() < pauseAt) continue;
    await breathe();
    pauseAt = Date.now() + SLICE_MS;
  }
  return checked.length === known.length && checked.every((row, index) => row === known[index]) ? known : checked;
}
