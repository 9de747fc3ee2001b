/** Customers' text must not be able to steer the operator's terminal. */
export const printable = (text: string): string => text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');

function cell(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(cell).join(', ');
  if (typeof value === 'object' && 'name' in value) return cell(value.name);
  return printable(typeof value === 'string' ? value : JSON.stringify(value));
}

/** A list as a table with a header, or one row as a column of its fields. */
export function asTable(result: object): string {
  let lines = Object.entries(result).map(([field, value]) => [field, cell(value)]);
  if (Array.isArray(result)) {
    const rows = result as Record<string, unknown>[];
    if (rows.length === 0) return '(none)';
    const fields = [...new Set(rows.flatMap((row) => Object.keys(row)))];
    lines = [fields, ...rows.map((row) => fields.map((field) => cell(row[field])))];
  }
  const widths = (lines[0] ?? []).map((_, column) =>
    lines.reduce((widest, line) => Math.max(widest, line[column]?.length ?? 0), 0),
  );
  return lines
    .map((line) =>
      line
        .map((text, column) => text.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
