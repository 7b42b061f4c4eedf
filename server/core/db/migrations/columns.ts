import type { ColumnDefinitionBuilder as Column, CreateTableBuilder, Kysely } from 'kysely';

type Build = (column: Column) => Column;

/** A migration sees the schema of its own day, not today's types. */
export type Schema = Kysely<unknown>['schema'];

export const primaryKey: Build = (column) => column.primaryKey().notNull();
export const required: Build = (column) => column.notNull();
export const startsAtZero: Build = (column) => column.notNull().defaultTo(0);

/** The row goes when its owner does. */
export const ownedBy =
  (table: string): Build =>
  (column) =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

/** The reference is cleared when its target goes. */
export const mayReferTo =
  (table: string): Build =>
  (column) =>
    column.references(`${table}.id`).onDelete('set null');

export const teamTable = (schema: Schema, table: string): CreateTableBuilder<string, string> =>
  schema.createTable(table).addColumn('teamId', 'text', ownedBy('teams'));

export const addIndex = (schema: Schema, table: string, ...columns: string[]): Promise<void> =>
  schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
