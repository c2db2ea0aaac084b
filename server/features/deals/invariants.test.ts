import fc from 'fast-check';
import { allowedActions } from '../../../src/utils/rules/offerStates';
import { DAY } from '../../../src/utils/rules/time';
import { signUp } from '../../testing/client';
import { startInMemory } from '../../testing/inMemory';

const KINDS = [
  'offer',
  'offer',
  'offer',
  'offer',
  'accept',
  'accept',
  'accept',
  'decline',
  'withdraw',
  'pause',
  'resume',
  'resume',
  'edit',
  'wait',
  'sold',
];
const action = fc.record({ kind: fc.constantFrom(...KINDS), who: fc.nat(2), which: fc.nat(5) });
const rounds = fc.array(fc.array(action, { minLength: 1, maxLength: 3 }), { minLength: 25, maxLength: 25 });

test('random actions by three members, some at once, keep every promise about offers', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(rounds, async played => {
      const market = await startInMemory();
      try {
        const members = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUp(market, 'Cleo')];
        const ads = await Promise.all(members.map(member => member.publish()));
        let views = members.map(() => []);

        async function act({ kind, who, which }, isAlone) {
          const [member, own] = [members[who], ads[who]];
          if (kind === 'wait') return market.wait(4 * DAY);
          if (kind === 'offer') return member.tryOffer(ads[which % 3]);
          if (kind === 'edit')
            return member.call('PUT', `/ads/${own.id}`, {
              ...own,
              updatedAt: undefined,
              condition: which % 2 ? 'good' : 'worn',
            });
          if (['pause', 'resume', 'sold'].includes(kind)) return member.call('POST', `/ads/${own.id}/${kind}`);
          const offer = views[who][which % views[who].length];
          if (!offer) return;
          const answer = await member.call('POST', `/offers/${offer.id}/${kind}`, { from: offer.status });
          // The app's buttons and the server's answers come from one table.
          if (isAlone) expect(answer.status === 200).toBe(allowedActions(offer).includes(kind));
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
          expect(repeats(offers.filter(offer => offer.status === 'accepted').map(offer => offer.adId))).toBe(0);
          expect(
            repeats(offers.filter(offer => offer.status === 'pending').map(offer => `${offer.adId} ${offer.buyerId}`)),
          ).toBe(0);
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
    { seed: 2027, numRuns: 15, endOnFailure: true },
  );
  expect([...seen]).toEqual(expect.arrayContaining(['pending', 'accepted', 'declined', 'withdrawn', 'expired']));
});
