import { codeRequest, codeVerification, profileInput } from '../../../src/utils/rules/accountInput';
import { messageView, sessionView, userView } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import { bearerToken, PUBLIC } from '../../infra/http/access';
import type { Api } from '../../infra/http/api';
import { hourly, WRITE_RATE } from '../../infra/http/rateLimits';
import { readProfile, updateProfile } from './profile';
import { closeSession } from './sessions';
import { sendCode, verifyCode } from './signIn';

export function memberRoutes(api: Api, context: Context): void {
  const signIn = { ...PUBLIC, ...hourly(200) };

  api.post(
    '/auth/code',
    { config: signIn, schema: { body: codeRequest, response: { 200: messageView } } },
    async ({ body }) => {
      await sendCode(context, body.email);
      return { message: 'A code is on its way' };
    },
  );

  api.post(
    '/auth/verify',
    { config: signIn, schema: { body: codeVerification, response: { 200: sessionView } } },
    ({ body }) => verifyCode(context, body.email, body.code),
  );

  api.post('/auth/signout', async (request, reply) => {
    await closeSession(context, bearerToken(request));
    return reply.status(204).send();
  });

  api.get('/me', { schema: { response: { 200: userView } } }, ({ memberId }) => readProfile(context, memberId));

  api.patch(
    '/me',
    { config: WRITE_RATE, schema: { body: profileInput, response: { 200: userView } } },
    ({ memberId, body }) => updateProfile(context, memberId, body),
  );
}
