import * as z from 'zod';
import { idempotencyKey } from '#server/features/ads/routes';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { type Api, idParams } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { cursorField, pageView } from '#src/utils/rules/core/paging';
import {
  chatMessageInput,
  chatMessageView,
  conversationSummaryView,
  conversationView,
} from '#src/utils/rules/offer/conversationViews';
import { listMessages } from './history';
import { findConversation, knownFromOffer, openFromAd, openFromOffer } from './open';
import type { Presence } from './Presence';
import { listConversations, readConversation } from './read';
import { sendMessage } from './send';
import { findSide } from './sides';

/** Finds a conversation's id from the id in a path. */
type Way = (context: Transaction, id: number, memberId: number) => Promise<number>;
const WAYS_TO_OPEN = {
  ads: { find: findConversation, open: openFromAd },
  offers: { find: knownFromOffer, open: openFromOffer },
};
const WAYS_TO_SEND: Record<string, Way> = { ads: openFromAd, conversations: async (_context, id) => id };

const pageQuery = z.object({ cursor: cursorField });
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
      schema: { params: idParams, querystring: pageQuery, response: { 200: pageView(chatMessageView) } },
    },
    async ({ context, params, memberId, query }) => {
      const side = await findSide(context, params.id, memberId);
      presence.see(params.id, memberId);
      return listMessages(context, side, query.cursor);
    },
  );

  for (const [path, { find, open }] of Object.entries(WAYS_TO_OPEN)) {
    api.put(`/${path}/:id/conversation`, { config: WRITE_RATE, schema: oneConversation }, async request => {
      const { context, params, memberId } = request;
      // Looking first lets a conversation that exists open while nothing can be written.
      const id =
        (await find(context, params.id, memberId)) ??
        (await inTransaction(context, transaction => open(transaction, params.id, memberId)));
      return readConversation(context, id, memberId);
    });
  }

  for (const [path, find] of Object.entries(WAYS_TO_SEND)) {
    api.post(
      `/${path}/:id/messages`,
      { schema: newMessage },
      async ({ context, params, memberId, body, headers }, reply) => {
        const draft = { text: body.text, idempotencyKey: headers['idempotency-key'] || null };
        const { message, created } = await inTransaction(context, async transaction => {
          const side = await findSide(transaction, await find(transaction, params.id, memberId), memberId);
          return sendMessage(transaction, side, draft, presence);
        });
        return reply.status(created ? 201 : 200).send(message);
      },
    );
  }
}
