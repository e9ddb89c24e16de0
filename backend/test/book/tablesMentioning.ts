import { sql } from 'drizzle-orm';

/** Searches every column of every table, the job queue's included. */
export async function tablesMentioning(db, text) {
  const { rows } = await db.execute(
    sql`select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema') order by tablename`,
  );
  const found = [];
  for (const { schemaname, tablename } of rows) {
    const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
    const hits = await db.execute(sql`select from ${table} as whole where strpos(whole::text, ${text}) > 0`);
    if (hits.rowCount > 0) found.push(tablename);
  }
  return found;
}
