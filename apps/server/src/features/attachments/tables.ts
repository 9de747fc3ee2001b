import type { AttachmentKind } from '@bank/contract/attachments';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    attachments: {
      id: Generated<string>;
      transactionId: string;
      kind: AttachmentKind;
      storagePath: string;
      thumbnailPath: string;
      createdAt: Generated<string>;
    };
  }
}
