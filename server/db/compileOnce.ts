import { sql, type Compilable, type Expression } from 'kysely';
import type { Db } from './tables';

class Slot<Name> {
  constructor(readonly name: Name) {}
}

export type SlotFor<Values> = <Name extends keyof Values>(name: Name) => Expression<Values[Name]>;

/** For the queries that every poll runs: building the SQL takes Kysely longer than the database needs to answer. */
export function compileOnce<Values, Row>(
  db: Db,
  build: (slot: SlotFor<Values>) => Compilable<Row>,
): (values: Values) => Promise<Row[]> {
  const compiled = build((name) => sql`${new Slot(name)}`).compile();
  return async (values) => {
    const parameters = compiled.parameters.map((each) =>
      each instanceof Slot ? values[each.name as keyof Values] : each,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
