import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    users: {
      id: Generated<string>;
      authSubject: Generated<string>;
      displayName: string;
      mailingAddress: Generated<string>;
      enrolled: Generated<boolean>;
      createdAt: Generated<string>;
    };
    credentials: {
      userId: string;
      username: string;
      usernameKey: GeneratedAlways<string>;
      passwordHash: string;
      otpSecret: string | null;
      lastOtpStep: Generated<number>;
      locked: Generated<boolean>;
    };
    signInFailures: { usernameHash: Buffer; failures: number };
    otpChallenges: {
      id: Generated<string>;
      userId: string;
      tries: Generated<number>;
      expiresAt: Generated<string>;
    };
    sessions: {
      id: Generated<string>;
      userId: string;
      platform: string | null;
      appVersion: string | null;
      generation: Generated<number>;
      createdAt: Generated<string>;
      lastUsedAt: Generated<string>;
      revokedAt: string | null;
    };
    refreshTokens: { sessionId: string; generation: number; tokenHash: Buffer };
  }
}
