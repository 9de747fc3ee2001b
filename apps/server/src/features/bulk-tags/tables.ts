import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    tagChanges: {
      userId: string;
      id: string;
      changed: Generated<number>;
      undoneBy: string | null;
      createdAt: Generated<string>;
    };
  }
}
