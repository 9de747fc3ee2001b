/** One stored value. `read` gives undefined when there is none, and throws when the store cannot be read. */
export interface Entry<Value> {
  read: () => Promise<Value | undefined>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

export const pack = (version: number, value: unknown): string => JSON.stringify({ version, value });

/** A release that changes an entry's format raises its version and converts the older ones here. */
export function unpack<Value>(version: number, text: string): Value | undefined {
  const stored = JSON.parse(text) as { version: number; value: Value };
  return stored.version === version ? stored.value : undefined;
}
