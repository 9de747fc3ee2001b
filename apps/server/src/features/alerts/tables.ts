import type { PushPlatform } from '@bank/contract/alerts';
import type { Generated, GeneratedAlways } from 'kysely';

export type DeliveryState = 'pending' | 'sent' | 'recorded' | 'dropped' | 'failed';

declare module '../../core/database/tables' {
  interface Tables {
    balanceAlerts: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      userId: GeneratedAlways<string>;
      accountId: string;
      threshold: string;
      enabled: Generated<boolean>;
      lastFiredAt: GeneratedAlways<string | null>;
    };
    pushTokens: { id: Generated<string>; sessionId: string; platform: PushPlatform; token: string };
    pushes: {
      id: string;
      seq: number;
      userId: string;
      alertId: string;
      accountId: string;
      title: string;
      body: string;
      createdAt: string;
    };
    pushDeliveries: {
      id: string;
      pushId: string;
      sessionId: string;
      platform: PushPlatform;
      state: DeliveryState;
      attempts: number;
      dueAt: string;
      detail: string | null;
    };
  }
}
