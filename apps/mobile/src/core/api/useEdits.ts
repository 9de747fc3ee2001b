import { useState } from 'react';

/**
 * For a form that edits `row`: picks the fields that the user changed, so that a save cannot undo what another
 * device did meanwhile. A field that was sent once goes again, since that attempt may have landed unanswered.
 */
export function useEdits<Fields extends object>(row: Fields | undefined) {
  const [{ opened, sent }] = useState({ opened: row, sent: new Set<keyof Fields>() });
  return (fields: Fields): Partial<Fields> => {
    const edits: Partial<Fields> = {};
    for (const name of Object.keys(fields) as (keyof Fields)[]) {
      if (fields[name] !== opened?.[name]) sent.add(name);
      if (sent.has(name)) edits[name] = fields[name];
    }
    return edits;
  };
}
