/** One stored value. `read` gives undefined when there is none, and throws when the store cannot be read. */
export interface Entry<Value> {
  read: () => Promise<Value | undefined>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

const VERSION = 1;

export const pack = (value: unknown): string => JSON.stringify({ version: VERSION, value });

/** Another version's entry is unreadable, not absent, so nothing writes over it. A new format takes a new name. */
export function unpack<Value>(text: string): Value {
  const { version, value } = JSON.parse(text) as { version: number; value: Value };
  if (version !== VERSION) throw new Error(`Cannot read a stored entry of version ${version}`);
  return value;
}
