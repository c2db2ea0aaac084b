import { Member } from '#server/testing/client';
import { column } from '#server/testing/dataFolder';
import { foldersForEachTest } from '#server/testing/folders';
import { allPages } from '#server/testing/messages';
import { RELEASES, restoreRelease } from '#server/testing/releases/folder';

const { empty, serve } = foldersForEachTest();

test('offers of 0.1.0 are the buyer’s, purchases stay purchases, and a sold deal counts as completed', async () => {
  const folder = empty();
  const { members } = restoreRelease(folder);
  const sold = column(
    folder,
    `select cast(offers.id as text) from offers join ads on ads.id = adId where offers.status = 'accepted' and ads.status = 'sold'`,
  );
  const purchases = column(
    folder,
    `select cast(offers.id as text) from offers join ads on ads.id = adId where type = 'price' and priceMode = 'fixed' and amount = price`,
  );
  expect([sold.length > 0, purchases.length > 0]).toEqual([true, true]);

  const market = await serve(folder);
  const offers = [];
  for (const { tokens } of Object.values(members).filter(({ answers }) => answers['/me'].status === 200)) {
    const member = new Member(market.url, tokens[0], {});
    offers.push(...(await member.offers('received')), ...(await member.offers('sent')));
  }
  const idsOf = some => [...new Set(some.map(offer => offer.id))].sort();
  expect(offers.filter(offer => offer.proposedBy !== 'buyer' || offer.parentOfferId)).toEqual([]);
  expect(idsOf(offers.filter(offer => offer.isPurchase))).toEqual(purchases.sort());
  expect(idsOf(offers.filter(offer => offer.completed))).toEqual(sold.sort());
  expect(column(folder, 'select sum(deals) from users')).toEqual([2 * sold.length]);
});

test.each(RELEASES)('each offer and unread message of %s has its row in Offers', async version => {
  const folder = empty();
  const { members } = restoreRelease(folder, version);
  const market = await serve(folder);
  let checked = 0;
  for (const { tokens } of Object.values(members).filter(({ answers }) => answers['/me'].status === 200)) {
    const member = new Member(market.url, tokens[0], {});
    const rows = await allPages(member, '/me/negotiations');
    for (const offer of [...(await member.offers('received')), ...(await member.offers('sent'))]) {
      expect(rows.find(row => row.id === offer.conversationId)).toMatchObject({ adId: offer.adId, role: offer.role });
      checked++;
    }
    for (const { id, unread } of await allPages(member, '/me/conversations'))
      expect(rows.find(row => row.id === id)).toMatchObject({ unread, ...(unread > 0 && { hasUnseen: true }) });
  }
  expect(checked).toBeGreaterThan(5);
});

test('the deals of 0.2.0 keep their ads reserved, and a completed one needs no second word', async () => {
  const folder = empty();
  const { members } = restoreRelease(folder, '0.2.0');
  const market = await serve(folder);
  const deals = [];
  for (const { tokens } of Object.values(members).filter(({ answers }) => answers['/me'].status === 200)) {
    const member = new Member(market.url, tokens[0], {});
    for (const deal of (await member.offers('received')).filter(({ status }) => status === 'accepted')) {
      expect(deal.confirmedBy).toEqual(deal.completed ? ['seller', 'buyer'] : []);
      expect(deal.items.filter(({ ad }) => ad && !ad.reserved)).toEqual([]);
      expect(deal.stalled).toBe(false);
      deals.push(deal.completed);
    }
  }
  expect(new Set(deals)).toEqual(new Set([true, false]));
});
