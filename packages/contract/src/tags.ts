export const TAG_COLORS = ['orange', 'green', 'blue', 'purple', 'pink', 'teal', 'amber', 'grey'] as const;
export type TagColor = (typeof TAG_COLORS)[number];
