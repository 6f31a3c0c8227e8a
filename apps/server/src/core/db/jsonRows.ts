import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** Reads a JSON array of objects as a table, which lets one prepared statement take any number. */
export function jsonRows(json: SQL, name: string, fieldTypes: Record<string, string>): SQL {
  const fields = Object.entries(fieldTypes).map(([field, type]) => `"${field}" ${type}`);
  return sql`json_to_recordset(${json}) as ${sql.raw(`${name} (${fields.join()})`)}`;
}

/** Inserts these fields of each object in a JSON array. */
export function insertJsonRows<Table extends PgTable>(
  table: Table,
  fields: (keyof Table['$inferInsert'] & string)[],
  json: SQL,
): SQL {
  const columns = Object.entries<PgColumn>(getTableColumns(table)).filter(([field]) =>
    fields.some((wanted) => wanted === field),
  );
  const types = Object.fromEntries(columns.map(([field, column]) => [field, column.getSQLType()]));
  const names = sql.raw(Object.keys(types).map(toSnakeCase).join());
  return sql`insert into ${table} (${names}) select * from ${jsonRows(json, 'given', types)}`;
}
