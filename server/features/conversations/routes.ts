import * as z from 'zod';
import { idempotencyKey } from '#server/features/ads/routes';
import { findConversation } from '#server/features/offers/conversationFor';
import { readOffer } from '#server/features/offers/read';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { WHILE_SUSPENDED } from '#server/infra/http/access';
import { idParams, NO_CONTENT, type Api } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { idField, oneOf, saying } from '#src/utils/rules/core/fields';
import { cursorField, pageView } from '#src/utils/rules/core/paging';
import {
  chatMessageInput,
  chatMessageView,
  conversationSummaryView,
  conversationView,
  negotiationView,
  seenInput,
} from '#src/utils/rules/offer/conversationViews';
import { OFFER_BOXES } from '#src/utils/rules/offer/offerStates';
import { inboxView } from '#src/utils/rules/offer/offerViews';
import { listMessages, markRead } from './history';
import { readInbox } from './inbox';
import { listNegotiations } from './negotiations';
import { openFromAd } from './open';
import type { Presence } from './Presence';
import { listConversations, readConversation } from './read';
import { sendMessage } from './send';
import { findSide } from './sides';

/** Finds a conversation's id from the id in a path. */
type Way = (context: Transaction, id: number, memberId: number) => Promise<number>;

const WAYS_TO_SEND: Record<string, Way> = { ads: openFromAd, conversations: async (_context, id) => id };

const pageQuery = z.object({ cursor: cursorField });
const listQuery = pageQuery.extend({ box: oneOf(OFFER_BOXES).optional(), adId: idField('invalid.adId').optional() });
const messagesQuery = pageQuery.extend({ peek: z.stringbool(saying('invalid.boolean')).optional() });
const oneConversation = { params: idParams, response: { 200: conversationView } };
const newMessage = {
  params: idParams,
  headers: z.looseObject({ 'idempotency-key': idempotencyKey.optional() }),
  body: chatMessageInput,
  response: { 200: chatMessageView, 201: chatMessageView },
};

export function conversationRoutes(api: Api, presence: Presence): void {
  api.get(
    '/me/conversations',
    { schema: { querystring: pageQuery, response: { 200: pageView(conversationSummaryView) } } },
    ({ context, memberId, query }) => listConversations(context, memberId, query.cursor),
  );

  api.get('/conversations/:id', { schema: oneConversation }, ({ context, params, memberId }) =>
    readConversation(context, params.id, memberId),
  );

  api.get(
    '/conversations/:id/messages',
    {
      // It would mark messages read without giving them.
      exposeHeadRoute: false,
      schema: { params: idParams, querystring: messagesQuery, response: { 200: pageView(chatMessageView) } },
    },
    async ({ context, params, memberId, query }) => {
      const side = await findSide(context, params.id, memberId);
      presence.see(params.id, memberId);
      return listMessages(context, side, query);
    },
  );

  api.post(
    '/conversations/:id/seen',
    { config: WHILE_SUSPENDED, schema: { params: idParams, body: seenInput, response: NO_CONTENT } },
    async ({ context, params, memberId, body }, reply) => {
      await markRead(context, await findSide(context, params.id, memberId), body);
      return reply.status(204).send();
    },
  );

  api.get(
    '/me/negotiations',
    { schema: { querystring: listQuery, response: { 200: pageView(negotiationView) } } },
    ({ context, memberId, query }) => listNegotiations(context, memberId, query),
  );

  api.get('/me/inbox', { schema: { response: { 200: inboxView } } }, ({ context, memberId }) =>
    readInbox(context, memberId),
  );

  api.put(
    '/ads/:id/conversation',
    { config: WRITE_RATE, schema: oneConversation },
    async ({ context, params, memberId }) => {
      // Looking first lets a conversation that exists open while nothing can be written.
      const id =
        (await findConversation(context, params.id, memberId)) ??
        (await inTransaction(context, transaction => openFromAd(transaction, params.id, memberId)));
      return readConversation(context, id, memberId);
    },
  );

  api.put(
    '/offers/:id/conversation',
    { config: WRITE_RATE, schema: oneConversation },
    async ({ context, params, memberId }) =>
      readConversation(context, Number((await readOffer(context, params.id, memberId)).conversationId), memberId),
  );

  for (const [path, find] of Object.entries(WAYS_TO_SEND)) {
    api.post(
      `/${path}/:id/messages`,
      { schema: newMessage },
      async ({ context, params, memberId, body, headers }, reply) => {
        const draft = { ...body, idempotencyKey: headers['idempotency-key'] || null };
        const { message, created } = await inTransaction(context, async transaction => {
          const side = await findSide(transaction, await find(transaction, params.id, memberId), memberId);
          return sendMessage(transaction, side, draft, presence);
        });
        return reply.status(created ? 201 : 200).send(message);
      },
    );
  }
}
