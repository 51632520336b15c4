import { migrate } from './migrate';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';
import type { Database } from './tables';

export type DatabasePlace = { engine: 'sqlite'; file: string } | { engine: 'postgres'; url: string };

export async function openDatabase(place: DatabasePlace): Promise<Database> {
  const db = place.engine === 'sqlite' ? connectSqlite(place.file) : connectPostgres(place.url);
  try {
    await migrate(db, place.engine);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
