import { sql, type Compilable, type Expression } from 'kysely';
import type { Database, Rows } from './tables';

class Slot<Name> {
  constructor(readonly name: Name) {}
}

export type SlotFor<Values> = <Name extends keyof Values>(name: Name) => Expression<Values[Name]>;

/** For the queries that every poll runs: building and planning one takes longer than answering it. */
export function compileOnce<Values, Row>(
  db: Database,
  build: (slot: SlotFor<Values>) => Compilable<Row>,
): (values: Values) => Rows<Row> {
  const query = build((name) => sql`${new Slot(name)}`).compile();
  const run = db.prepare(query);
  const parameters = [...query.parameters];
  return (values) =>
    run(parameters.map((each) => (each instanceof Slot ? values[each.name as keyof Values] : each))) as Rows<Row>;
}
