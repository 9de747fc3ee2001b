import { sessionEndpoints } from '@bank/contract/wire/session';
import { sql } from 'kysely';
import { bankNow } from '../../core/database/connection';
import { wholeList } from '../../core/database/paging';
import { notFound } from '../../core/errors';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { endSessions, refreshSession, sessionIsActive, sessionOfToken } from './sessions';
import { answerChallenge, signIn } from './sign-in';

export const session: Feature = {
  routes: routes(sessionEndpoints, {
    'POST /auth/login': (call) => signIn(call, call.body.username, call.body.password),
    'POST /auth/otp': (call) => answerChallenge(call, call.body.challengeId, call.body.code),
    'POST /auth/refresh': (call) => refreshSession(call, call.body.refreshToken),
    'POST /auth/logout': async ({ db, body }) => {
      await endSessions(db).where('id', 'in', sessionOfToken(db, body.refreshToken)).execute();
    },
    'GET /demo-users': ({ demoUsers }) => Promise.resolve(wholeList(demoUsers)),
    'GET /me': ({ db, userId }) =>
      db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(),
    'GET /sessions': async ({ db, userId, sessionId }) => {
      const devices = await db
        .selectFrom('sessions')
        .select(['id', 'platform', 'appVersion', 'createdAt', 'lastUsedAt'])
        .where('userId', '=', userId)
        .where(sessionIsActive)
        .orderBy('lastUsedAt', 'desc')
        .execute();
      return wholeList(devices.map((device) => ({ ...device, current: device.id === sessionId })));
    },
    'DELETE /sessions/:id': async ({ db, userId, params }) => {
      await endSessions(db)
        .where((eb) => eb.and({ id: params.id, userId }))
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('Device'));
    },
  }),
  jobs: {
    drop_old_sign_ins: {
      schedule: '23 * * * *',
      run: async ({ db }) => {
        await db.deleteFrom('otpChallenges').where('expiresAt', '<', bankNow).execute();
        await db
          .deleteFrom('sessions')
          .where('lastUsedAt', '<', sql<string>`bank_now() - interval '2 years'`)
          .execute();
      },
    },
  },
};
