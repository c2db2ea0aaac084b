import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { bearerToken, PUBLIC, WHILE_SUSPENDED } from '#server/infra/http/access';
import { NO_CONTENT, type Api } from '#server/infra/http/api';
import { networkOf } from '#server/infra/http/clients';
import { hourly, WRITE_RATE } from '#server/infra/http/rateLimits';
import { pageView } from '#src/utils/rules/core/paging';
import { messageView } from '#src/utils/rules/core/siteViews';
import {
  ADDRESS_PATHS,
  addressConfirmation,
  codeRequest,
  codeVerification,
  linkVerification,
  profileInput,
} from '#src/utils/rules/member/accountInput';
import {
  codeDeliveryView,
  codeRequestView,
  deviceView,
  sessionView,
  userView,
} from '#src/utils/rules/member/accountViews';
import { askForAddress, confirmAddress } from './changeAddress';
import { closeOtherSessions, listDevices, noteVisit } from './devices';
import { readOwnProfile, updateProfile } from './profile';
import { closeSession } from './sessions';
import { sendCode, verifyCode, verifyLink } from './signIn';
import { readDelivery } from './signInMail';
import { acceptedVersion } from './terms';

export function memberRoutes(api: Api, termsVersion: string): void {
  const signIn = { ...PUBLIC, ...hourly(200) };
  const arrivalOf = ({
    body,
    headers,
  }: Pick<FastifyRequest, 'headers'> & { body: { termsVersion?: string | null } }) => ({
    termsVersion: acceptedVersion(termsVersion, body.termsVersion),
    userAgent: headers['user-agent'],
  });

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
    request =>
      verifyCode(request.context, request.body.email, request.body.code, networkOf(request), arrivalOf(request)),
  );

  api.post(
    '/auth/link',
    { config: PUBLIC, schema: { body: linkVerification, response: { 200: sessionView } } },
    request => verifyLink(request.context, request.body.email, request.body.link, arrivalOf(request)),
  );

  api.post('/auth/signout', { config: WHILE_SUSPENDED, schema: { response: NO_CONTENT } }, async (request, reply) => {
    await closeSession(request.context, bearerToken(request));
    return reply.status(204).send();
  });

  api.get('/me', { schema: { response: { 200: userView } } }, async request => {
    await noteVisit(request.context, bearerToken(request), request.headers['user-agent']);
    return readOwnProfile(request.context, request.memberId);
  });

  api.get('/me/sessions', { schema: { response: { 200: pageView(deviceView) } } }, request =>
    listDevices(request.context, request.memberId, bearerToken(request)),
  );

  api.delete(
    '/me/sessions',
    { config: { ...WRITE_RATE, ...WHILE_SUSPENDED }, schema: { response: NO_CONTENT } },
    async (request, reply) => {
      await closeOtherSessions(request.context, request.memberId, bearerToken(request));
      return reply.status(204).send();
    },
  );

  for (const purpose of ['signIn', 'contact'] as const) {
    api.post(
      ADDRESS_PATHS[purpose],
      { config: hourly(10), schema: { body: codeRequest, response: { 200: messageView } } },
      async ({ context, memberId, body }) => {
        await askForAddress(context, memberId, purpose, body.email);
        return { message: context.t('answer.codeOnItsWay') };
      },
    );
    api.post(
      `${ADDRESS_PATHS[purpose]}/confirm`,
      { config: WRITE_RATE, schema: { body: addressConfirmation, response: { 200: userView } } },
      ({ context, memberId, body }) => confirmAddress(context, memberId, purpose, body.code),
    );
  }

  api.patch(
    '/me',
    { config: { ...WRITE_RATE, ...WHILE_SUSPENDED }, schema: { body: profileInput, response: { 200: userView } } },
    ({ context, memberId, body }) => updateProfile(context, memberId, body),
  );
}
