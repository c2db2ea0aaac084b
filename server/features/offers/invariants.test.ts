import fc from 'fast-check';
import { signUp } from '#server/testing/client';
import { startInMemory } from '#server/testing/inMemory';
import { twoProcessesForFile } from '#server/testing/twoProcesses';
import { DAY } from '#src/utils/rules/core/time';
import { allowedActions } from '#src/utils/rules/offer/offerStates';
import { itemsOf } from '#src/utils/rules/offer/offerWording';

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
  'bundle',
  'bundle',
  'bundle swap',
  'bundle swap',
  'drop',
  'confirm',
  'confirm',
  'confirm',
  'dispute',
  'accept',
];
const action = fc.record({ kind: fc.constantFrom(...KINDS), who: fc.nat(2), which: fc.nat(5) });
const rounds = fc.array(fc.array(action, { minLength: 1, maxLength: 3 }), { minLength: 25, maxLength: 25 });

const USUAL_STATES = ['pending', 'accepted', 'countered', 'swap agreed', 'bundle agreed'];

jest.setTimeout(600_000);

test.each([
  [
    'one process',
    startInMemory,
    12,
    [...USUAL_STATES, 'declined', 'withdrawn', 'expired', 'completed', 'swapped', 'disputed'],
  ],
  ['two processes', twoProcessesForFile(), 5, USUAL_STATES],
])('in %s, random actions, some at once, keep every promise about offers', async (_name, start, numRuns, states) => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(rounds, async played => {
      const market = await start();
      try {
        const members = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUp(market, 'Cleo')];
        const shelves = await Promise.all(
          members.map((member, index) =>
            Promise.all(
              [0, 1, 2].map(() => member.publish({ priceMode: index ? 'offers' : 'fixed', exchangeMode: 'any' })),
            ),
          ),
        );
        const completed = new Set();
        let price = 30;
        let views = members.map(() => []);

        async function act({ kind, who, which }, isAlone) {
          const ads = shelves.map(shelf => shelf[which >> 2]);
          const [member, own] = [members[who], ads[who]];
          if (kind === 'wait')
            return Promise.resolve(market.wait(4 * DAY)).then(async () => void (await market.runJobs('chores')));
          // Bundles overlap in the middle ad of each shelf.
          const pairOf = shelf => shelf.slice(which % 2, (which % 2) + 2);
          const [first, second] = pairOf(shelves[which % 3]);
          if (kind === 'bundle') return member.tryOffer(first, { extraAdIds: [second.id], amount: 50 });
          if (kind === 'bundle swap')
            return member.tryOffer(first, {
              type: 'exchange',
              extraAdIds: [second.id],
              offeredAdIds: pairOf(shelves[who]).map(({ id }) => id),
            });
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
          const deal = views[who].find(each => each.status === 'accepted' && !each.completed) ?? offer;
          if (kind === 'confirm' || kind === 'dispute') return member.call('POST', `/offers/${deal.id}/${kind}`);
          if (kind === 'drop')
            return member.call('POST', `/offers/${offer.id}/counter`, {
              dropAdIds: [offer.adId],
              ...(offer.type === 'price' && { amount: price++ }),
            });
          const answer = await member.call('POST', `/offers/${offer.id}/${kind}`, {
            from: offer.status,
            ...(offer.type === 'price' ? { amount: price++ } : { topUpAmount: price++, topUpPayer: 'buyer' }),
          });
          // The app's buttons and the server's answers come from one table.
          if (isAlone && !(kind === 'counter' && offer.isPurchase))
            expect(answer.status < 300).toBe(allowedActions(offer).includes(kind));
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
          const inDeals = deals.flatMap(deal => deal.items.map(item => item.adId));
          expect(repeats(inDeals)).toBe(0);
          expect(
            repeats(
              offers
                .filter(offer => offer.status === 'pending')
                .flatMap(offer => itemsOf(offer, 'seller').map(item => `${item.adId} ${offer.buyerId}`)),
            ),
          ).toBe(0);
          for (const { id, status, items, offeredAd, confirmedBy, disputed, completed: isComplete } of offers) {
            const counters = offers.filter(other => other.parentOfferId === id);
            expect(counters.length).toBe(Number(status === 'countered'));
            if (confirmedBy.length !== 1) expect(isComplete).toBe(confirmedBy.length === 2);
            if (disputed) seen.add('disputed');
            if (isComplete) completed.add(id);
            else expect(completed).not.toContain(id);
            if (status === 'accepted') {
              // Nobody's word sells another's copy.
              for (const { owner, ad } of items) expect(ad.sold).toBe(isComplete || confirmedBy.includes(owner));
              if (offeredAd) seen.add(isComplete ? 'swapped' : 'swap agreed');
              if (items.length > 2) seen.add('bundle agreed');
            }
            if (items.some(item => item.ad.sold)) expect(status).not.toBe('pending');
          }
          for (const offer of offers.filter(each => each.parentOfferId)) {
            const parent = offers.find(other => other.id === offer.parentOfferId);
            expect(parent.proposedBy).not.toBe(offer.proposedBy);
            expect(parent.items).toEqual(expect.arrayContaining(offer.items));
            if (parent.isPurchase) expect(offer.items.length).toBeLessThan(parent.items.length);
          }
          for (const [index, member] of members.entries()) {
            const ads = await Promise.all(shelves[index].map(({ id }) => member.get(`/ads/${id}`)));
            for (const { id, reserved, condition, own } of ads) {
              const copyIn = offer => offer.items.find(item => item.adId === id);
              expect([reserved, own.deal?.offerId]).toEqual([deals.some(copyIn), deals.find(copyIn)?.id]);
              const open = offers.filter(offer => copyIn(offer) && ['pending', 'accepted'].includes(offer.status));
              for (const offer of open) expect(copyIn(offer).condition).toBe(condition);
              expect(own.pendingOffers + own.pendingSwaps).toBe(
                open.filter(offer => offer.status === 'pending').length,
              );
            }
            expect(ads[0].sellerStanding.deals).toBe(views[index].filter(offer => offer.completed).length);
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
