/** Those of `values` that are given, and aren't what the row already holds. */
export function differences<Row extends object>(row: Row, values: Partial<NoInfer<Row>>): Partial<Row> {
  const different: Partial<Row> = {};
  for (const column of Object.keys(values) as (keyof Row)[]) {
    if (values[column] !== undefined && values[column] !== row[column]) different[column] = values[column];
  }
  return different;
}
