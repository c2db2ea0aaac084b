import * as z from 'zod';
import { codeRequest, codeVerification, linkVerification, profileInput } from '#src/utils/rules/member/accountInput';
import { codeDeliveryView, codeRequestView, sessionView, userView } from '#src/utils/rules/member/accountViews';
import { bearerToken, PUBLIC, WHILE_SUSPENDED } from '#server/infra/http/access';
import { NO_CONTENT, type Api } from '#server/infra/http/api';
import { networkOf } from '#server/infra/http/clients';
import { hourly, WRITE_RATE } from '#server/infra/http/rateLimits';
import { readOwnProfile, updateProfile } from './profile';
import { closeSession } from './sessions';
import { sendCode, verifyCode, verifyLink } from './signIn';
import { readDelivery } from './signInMail';
import { acceptedVersion } from './terms';

export function memberRoutes(api: Api, termsVersion: string): void {
  const signIn = { ...PUBLIC, ...hourly(200) };

  api.post(
    '/auth/code',
    { config: signIn, schema: { body: codeRequest, response: { 200: codeRequestView } } },
    async request => ({
      message: request.context.t('answer.codeOnItsWay'),
      requestId: await sendCode(request.context, request.body.email, networkOf(request)),
    }),
  );

  api.get(
    '/auth/code/:id',
    { config: PUBLIC, schema: { params: z.object({ id: z.string() }), response: { 200: codeDeliveryView } } },
    ({ context, params }) => readDelivery(context, params.id),
  );

  api.post(
    '/auth/verify',
    { config: signIn, schema: { body: codeVerification, response: { 200: sessionView } } },
    request => {
      const { email, code, termsVersion: shown } = request.body;
      return verifyCode(request.context, email, code, networkOf(request), acceptedVersion(termsVersion, shown));
    },
  );

  api.post(
    '/auth/link',
    { config: PUBLIC, schema: { body: linkVerification, response: { 200: sessionView } } },
    ({ context, body }) => verifyLink(context, body.email, body.link, acceptedVersion(termsVersion, body.termsVersion)),
  );

  api.post('/auth/signout', { config: WHILE_SUSPENDED, schema: { response: NO_CONTENT } }, async (request, reply) => {
    await closeSession(request.context, bearerToken(request));
    return reply.status(204).send();
  });

  api.get('/me', { schema: { response: { 200: userView } } }, ({ context, memberId }) =>
    readOwnProfile(context, memberId),
  );

  api.patch(
    '/me',
    { config: { ...WRITE_RATE, ...WHILE_SUSPENDED }, schema: { body: profileInput, response: { 200: userView } } },
    ({ context, memberId, body }) => updateProfile(context, memberId, body),
  );
}
