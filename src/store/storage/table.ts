/** A list of objects with their field names written once. `null` stands for a field that is absent. */
type Table = { fields: string[]; rows: unknown[][] };

/** Equal lists give equal tables, whatever the order of their fields. */
export function toTable(items: Record<string, unknown>[]): Table {
  const used = items.flatMap((item) => Object.keys(item).filter((field) => item[field] !== undefined));
  const fields = [...new Set(used)].sort();
  return { fields, rows: items.map((item) => fields.map((field) => item[field] ?? null)) };
}

/** The objects in a stored table, or `null` if it is not one. */
export function fromTable(stored: unknown): object[] | null {
  const { fields, rows } = Object(stored);
  if (!Array.isArray(fields) || !Array.isArray(rows)) return null;
  if (!rows.every((row) => Array.isArray(row) && row.length === fields.length)) return null;
  return rows.map((row: unknown[]) =>
    Object.fromEntries(row.flatMap((value, index) => (value === null ? [] : [[fields[index], value]]))),
  );
}
