import type { TagColor } from '@bank/contract/tags';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    tags: {
      id: Generated<string>;
      userId: string;
      name: string;
      nameKey: GeneratedAlways<string>;
      searchText: GeneratedAlways<string>;
      color: Generated<TagColor>;
    };
    transactionTags: { transactionId: string; tagId: string };
  }
}
