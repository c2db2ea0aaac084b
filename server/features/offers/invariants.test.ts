import fc from 'fast-check';
import { signUp } from '#server/testing/client';
import { startInMemory } from '#server/testing/inMemory';
import { twoProcessesForFile } from '#server/testing/twoProcesses';
import { DAY } from '#src/utils/rules/core/time';
import { allowedActions } from '#src/utils/rules/offer/offerStates';

const KINDS = [
  'offer',
  'offer',
  'swap',
  'swap',
  'swap',
  'swap',
  'offer',
  'accept',
  'accept',
  'accept',
  'counter',
  'counter',
  'counter',
  'decline',
  'withdraw',
  'pause',
  'resume',
  'resume',
  'edit',
  'wait',
  'sold',
  'sold elsewhere',
];
const action = fc.record({ kind: fc.constantFrom(...KINDS), who: fc.nat(2), which: fc.nat(5) });
const rounds = fc.array(fc.array(action, { minLength: 1, maxLength: 3 }), { minLength: 25, maxLength: 25 });

const USUAL_STATES = ['pending', 'accepted', 'countered', 'swap agreed'];

jest.setTimeout(300_000);

test.each([
  ['one process', startInMemory, 25, [...USUAL_STATES, 'declined', 'withdrawn', 'expired', 'completed', 'swapped']],
  ['two processes', twoProcessesForFile(), 5, USUAL_STATES],
])('in %s, random actions, some at once, keep every promise about offers', async (_name, start, numRuns, states) => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(rounds, async played => {
      const market = await start();
      try {
        const members = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUp(market, 'Cleo')];
        const ads = await Promise.all(
          members.map((member, index) =>
            member.publish({ priceMode: index ? 'offers' : 'fixed', exchangeMode: 'any' }),
          ),
        );
        const completed = new Set();
        let price = 30;
        let views = members.map(() => []);

        async function act({ kind, who, which }, isAlone) {
          const [member, own] = [members[who], ads[who]];
          if (kind === 'wait') return market.wait(4 * DAY);
          if (kind === 'offer') return member.tryOffer(ads[which % 3]);
          if (kind === 'swap') return member.tryOffer(ads[which % 3], { type: 'exchange', offeredAdId: own.id });
          if (kind === 'edit')
            return member.call('PUT', `/ads/${own.id}`, {
              ...own,
              updatedAt: undefined,
              condition: which % 2 ? 'good' : 'worn',
            });
          if (kind === 'sold elsewhere') return member.call('POST', `/ads/${own.id}/sold`, { offerId: null });
          if (['pause', 'resume', 'sold'].includes(kind)) return member.call('POST', `/ads/${own.id}/${kind}`);
          const offer = views[who][which % views[who].length];
          if (!offer) return;
          const answer = await member.call('POST', `/offers/${offer.id}/${kind}`, {
            from: offer.status,
            ...(offer.type === 'price' ? { amount: price++ } : { topUpAmount: price++, topUpPayer: 'buyer' }),
          });
          // The app's buttons and the server's answers come from one table.
          if (isAlone) expect(answer.status < 300).toBe(allowedActions(offer).includes(kind));
          return answer;
        }

        for (const round of played) {
          const answers = await Promise.all(round.map(each => act(each, round.length === 1)));
          expect(answers.filter(answer => answer?.status >= 500)).toEqual([]);
          views = await Promise.all(
            members.map(async member => [...(await member.offers('received')), ...(await member.offers('sent'))]),
          );
          const offers = views.flat().filter(offer => offer.role === 'seller');
          const repeats = keys => keys.length - new Set(keys).size;
          const deals = offers.filter(offer => offer.status === 'accepted');
          const inDeals = deals.flatMap(deal => [deal.adId, deal.offeredAdId]).filter(Boolean);
          expect(repeats(inDeals)).toBe(0);
          expect(
            repeats(offers.filter(offer => offer.status === 'pending').map(offer => `${offer.adId} ${offer.buyerId}`)),
          ).toBe(0);
          for (const { id, status, ad, offeredAd, completed: isComplete } of offers) {
            const counters = offers.filter(other => other.parentOfferId === id);
            expect(counters.length).toBe(Number(status === 'countered'));
            expect(isComplete).toBe(status === 'accepted' && ad.sold);
            if (isComplete) completed.add(id);
            else expect(completed).not.toContain(id);
            if (offeredAd && status === 'accepted') {
              expect(offeredAd.sold).toBe(isComplete);
              seen.add(isComplete ? 'swapped' : 'swap agreed');
            }
            if (ad.sold || offeredAd?.sold) expect(status).not.toBe('pending');
          }
          for (const offer of offers.filter(each => each.parentOfferId)) {
            const parent = offers.find(other => other.id === offer.parentOfferId);
            expect([parent.proposedBy === offer.proposedBy, parent.isPurchase]).toEqual([false, false]);
            expect(offer.offeredAdId).toBe(parent.offeredAdId);
          }
          for (const [index, member] of members.entries()) {
            const { id, sellerStanding, reserved, condition, own } = await member.get(`/ads/${ads[index].id}`);
            const deal = deals.find(each => [each.adId, each.offeredAdId].includes(id));
            expect([reserved, own.deal?.offerId]).toEqual([Boolean(deal), deal?.id]);
            for (const offer of offers.filter(each => each.offeredAdId === id))
              if (['pending', 'accepted'].includes(offer.status)) expect(offer.offeredCondition).toBe(condition);
            expect(sellerStanding.deals).toBe(views[index].filter(offer => offer.completed).length);
            const acceptable = views[index].filter(offer => allowedActions(offer).includes('accept'));
            expect((await member.get('/me/inbox')).pending).toBe(acceptable.length);
          }
          for (const card of await market.visitor.search()) expect(card.reserved).toBe(inDeals.includes(card.id));
          if (completed.size > 0) seen.add('completed');
          for (const shown of [...views.flat(), ...answers.flatMap(answer => answer?.body ?? [])]) {
            seen.add(shown.status);
            const addresses = JSON.stringify(shown).match(/\w+@example\.com/g);
            expect(addresses).toEqual(
              shown.status === 'accepted' ? [`${shown.otherName.toLowerCase()}@example.com`] : null,
            );
          }
        }
      } finally {
        await market.close();
      }
    }),
    { seed: 2027, numRuns, endOnFailure: true },
  );
  expect([...seen]).toEqual(expect.arrayContaining(states));
});
