export const EXPORT_FORMATS = ['xlsx', 'csv', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  zip: 'application/zip',
} as const;

const MAX_PART_LENGTH = 40;

/** A user's text as part of a file name on any system: letters and digits of any script, joined by hyphens. */
export function fileNamePart(text: string): string {
  const words =
    text
      .normalize('NFC')
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return Array.from(words.join('-')).slice(0, MAX_PART_LENGTH).join('').replace(/-$/, '');
}

export const exportFileName = (format: ExportFormat, day: string, subject = ''): string =>
  `${[fileNamePart(subject), 'transactions', day].filter(Boolean).join('-')}.${format}`;
