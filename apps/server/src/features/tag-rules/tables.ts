import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    tagRules: {
      id: Generated<string>;
      userId: string;
      tagId: string;
      contains: string;
      phrase: GeneratedAlways<string>;
    };
  }
}
