import { sessionEndpoints } from '@bank/contract/wire/session';
import { sql } from 'kysely';
import { bankNow } from '../../core/database/connection';
import { wholeList } from '../../core/database/paging';
import { notFound } from '../../core/errors';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { listDevices } from './devices';
import { forgetOldFailures } from './lockout';
import { dropNotices, listNewSignIns } from './new-sign-ins';
import { endSessions, logOut, refreshSession } from './sessions';
import { answerChallenge, signIn } from './sign-in';

export const session: Feature = {
  routes: routes(sessionEndpoints, {
    'POST /auth/login': async (call) => signIn(call, await call.checkPassword(call.origin, call.body)),
    'POST /auth/otp': (call) => answerChallenge(call, call.body.challengeId, call.body.code),
    'POST /auth/refresh': (call) => refreshSession(call, call.body.refreshToken),
    'POST /auth/logout': ({ db, body }) => logOut(db, body),
    'GET /demo-users': ({ demoUsers }) => Promise.resolve(wholeList(demoUsers)),
    'GET /me': ({ db, userId }) =>
      db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(),
    'GET /sessions': async (call) => ({
      ...wholeList(await listDevices(call.db, call)),
      newSignIns: await listNewSignIns(call.db, call.sessionId),
    }),
    'DELETE /sessions/:id': async ({ db, userId, sessionId, params }) => {
      const ended = await endSessions(db)
        .where((eb) => eb.and({ id: params.id, userId }))
        .returning('id')
        .executeTakeFirst();
      await dropNotices(db, sessionId).where('newSessionId', '=', params.id).execute();
      if (!ended) throw notFound('Device');
    },
    'POST /sessions/end-others': async ({ db, userId, sessionId }) => {
      await endSessions(db).where('userId', '=', userId).where('id', '<>', sessionId).execute();
      await dropNotices(db, sessionId).execute();
    },
    'POST /sessions/:id/recognize': async ({ db, sessionId, params }) => {
      await dropNotices(db, sessionId)
        .where('newSessionId', '=', params.id)
        .returning('newSessionId')
        .executeTakeFirstOrThrow(() => notFound('New sign-in'));
    },
  }),
  jobs: {
    drop_old_sign_ins: {
      schedule: '23 * * * *',
      run: async ({ db }) => {
        await forgetOldFailures(db);
        await db.deleteFrom('otpChallenges').where('expiresAt', '<', bankNow).execute();
        await db
          .deleteFrom('sessions')
          .where('lastUsedAt', '<', sql<string>`bank_now() - interval '2 years'`)
          .execute();
      },
    },
  },
};
