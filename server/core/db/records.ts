import type { Generated } from 'kysely';
import { z } from 'zod';
import { toFlag, type Flag } from './tables';

type Stored<Value> = Value extends boolean ? Flag : Value extends object ? string : Value;

/** The columns that hold a schema's fields. One that is a flag or has a default may be left out of an insert. */
export type ColumnsOf<Schema extends z.ZodObject> = {
  [Field in keyof Schema['shape']]: Schema['shape'][Field] extends z.ZodDefault | z.ZodBoolean
    ? Generated<Stored<z.output<Schema['shape'][Field]>>>
    : Stored<z.output<Schema['shape'][Field]>>;
};

export type RowOf<Fields> = { [Field in keyof Fields]: Stored<Fields[Field]> };

/** Turns rows into records with just a schema's fields, each read from the column of its name. */
export function recordReader<Schema extends z.ZodObject>(
  schema: Schema,
): (row: RowOf<z.output<Schema>>) => z.output<Schema> {
  const readers = Object.entries(schema.shape).map(([field, type]) => [field, readerFor(type)] as const);
  return (row) => {
    const record: Record<string, unknown> = {};
    for (const [field, read] of readers) record[field] = read((row as Record<string, unknown>)[field]);
    return record as z.output<Schema>;
  };
}

function readerFor(type: z.ZodType): (stored: unknown) => unknown {
  if ('innerType' in type.def) return readerFor(type.def.innerType as z.ZodType);
  if (type instanceof z.ZodBoolean) return (flag) => (flag === null ? null : flag === 1);
  if (type instanceof z.ZodArray || type instanceof z.ZodObject) return (text) => JSON.parse(String(text));
  return (stored) => stored;
}

/** Fields as their columns hold them. */
export function toColumns<Fields extends object>(fields: Fields): RowOf<Fields> {
  const store = (value: unknown): unknown =>
    typeof value === 'boolean'
      ? toFlag(value)
      : value && typeof value === 'object'
        ? JSON.stringify(value)
        : value;
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [field, store(value)]),
  ) as RowOf<Fields>;
}
