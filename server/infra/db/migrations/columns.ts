// Released migrations use these, so add to them and change none.
import type { ColumnDefinitionBuilder } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const serial: Column = column => column.primaryKey().autoIncrement();
export const required: Column = column => column.notNull();
export const zero: Column = column => column.notNull().defaultTo(0);

export function link(table: string): Column {
  return column => column.notNull().references(`${table}.id`);
}
