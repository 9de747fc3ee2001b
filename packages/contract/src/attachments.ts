export const ATTACHMENT_KINDS = ['receipt', 'check', 'other'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];
