/** A debit card is an object, so it looks the same in both themes. */
export const cardFace = {
  active: '#1E40AF',
  stopped: '#565B66',
  ink: '#FFFFFF',
  softInk: '#DDE2F0',
  chip: '#E9C46A',
  chipLine: '#A9822B',
} as const;
