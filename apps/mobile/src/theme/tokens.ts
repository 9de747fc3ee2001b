export const radius = { field: 12, button: 14, block: 16, card: 20, sheet: 24, pill: 999 } as const;

export const space = { xs: 4, s: 8, m: 12, gutter: 16, l: 20, section: 24 } as const;

export const TOUCH_TARGET = 44;

export const typeScale = {
  hero: { fontSize: 36, fontWeight: '800', letterSpacing: -1 },
  figure: { fontSize: 28, fontWeight: '700', letterSpacing: -1 },
  title: { fontSize: 22, fontWeight: '800' },
  heading: { fontSize: 18, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '700' },
  row: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '500', lineHeight: 21 },
  detail: { fontSize: 13, fontWeight: '500', lineHeight: 18 },
  label: { fontSize: 13, fontWeight: '700' },
  caption: { fontSize: 12, fontWeight: '600' },
  tiny: { fontSize: 11, fontWeight: '700' },
} as const;

export const shadow = {
  row: { boxShadow: '2px 2px 4px rgba(0, 0, 0, 0.04)' },
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)' },
  hero: { boxShadow: '0 10px 22px rgba(0, 0, 0, 0.09)' },
  dock: { boxShadow: '0 10px 18px rgba(0, 0, 0, 0.08)' },
  raised: { boxShadow: '0 10px 18px rgba(0, 0, 0, 0.18)' },
} as const;
