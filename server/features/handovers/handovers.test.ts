import { signUp } from '#server/testing/client';
import { ADDRESS, agreeDeal, BY_POST, stepIn } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { DAY, HOUR } from '#src/utils/rules/core/time';

const market = marketForEachTest();
let ana, ben;

beforeEach(async () => {
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
});

const read = (member, deal) => member.get(`/offers/${deal.id}`);
const statusOf = async (owner, id) => (await owner.get(`/ads/${id}`)).status;
const dealsOf = async member => (await member.get(`/members/${member.user.id}`)).deals;
const meetingIn = (ms, place = 'At the station') => ({ at: new Date(market.context.now() + ms).toISOString(), place });
const storedParcels = () => market.context.db.selectFrom('parcels').selectAll().execute();

async function agree(terms, isSwap = false) {
  const ad = await ana.publish({ ...BY_POST, exchangeMode: 'any' });
  const swap = isSwap && { type: 'exchange', offeredAdId: (await ben.publish({ title: 'Hades' })).id };
  const deal = await ana.ok('POST', `/offers/${(await ben.offer(ad, { ...terms, ...swap })).id}/accept`);
  await market.takeMail();
  return deal;
}

/** The recipient and the first sentence after the subject of each mail that the time brings. */
async function mailAfter(ms) {
  await market.takeMail();
  market.wait(ms);
  await market.runJobs('chores');
  return (await market.takeMail()).map(mail => `${mail.recipient.split('@')[0]}: ${mail.text.split('\n\n')[1]}`).sort();
}

describe('in person', () => {
  test('one proposes, the other proposes another, the first agrees, and both are reminded once', async () => {
    const deal = await agree({});
    const [first, second] = [meetingIn(DAY), meetingIn(2 * DAY, 'Café Eins')];
    await stepIn(ben, deal, 'meeting', first);
    await stepIn(ana, deal, 'meeting', second);
    expect((await stepIn(ana, deal, 'meeting', second)).body.meeting).toEqual({
      ...second,
      proposedBy: 'seller',
      agreed: false,
    });
    expect((await stepIn(ben, deal, 'meeting', second)).body.meeting.agreed).toBe(true);
    const mails = await market.takeMail();
    expect([mails.length, JSON.stringify(mails).includes('Café')]).toEqual([3, false]);

    expect(await mailAfter(2 * DAY - 3 * HOUR)).toEqual([]);
    expect(await mailAfter(2 * HOUR)).toEqual([
      'ana: Your meeting with Ben is soon.',
      'ben: Your meeting with Ana is soon.',
    ]);
    expect(await mailAfter(2 * DAY)).toEqual([]);
  });

  test('a time that has passed, an address, and an offer that is no deal are refused', async () => {
    const deal = await agree({});
    expect((await stepIn(ben, deal, 'meeting', meetingIn(-HOUR))).body.fields).toHaveProperty('at');
    expect((await stepIn(ben, deal, 'address', ADDRESS)).status).toBe(409);
    expect((await stepIn(ben, await ben.offer(await ana.publish()), 'meeting', meetingIn(DAY))).status).toBe(409);
  });
});

describe('by post', () => {
  test('the address reaches the sender alone, the number becomes a link, and both go 30 days after the end', async () => {
    const deal = await agree({ handover: 'cod' });
    expect((await stepIn(ana, deal, 'shipment', { carrier: 'dhl' })).status).toBe(409);
    expect((await stepIn(ana, deal, 'address', ADDRESS)).status).toBe(409);
    await stepIn(ben, deal, 'address', ADDRESS);
    expect((await read(ana, deal)).parcels).toEqual([{ to: 'buyer', address: ADDRESS, shipment: null }]);
    await stepIn(ana, deal, 'shipment', { carrier: 'DHL', trackingNumber: '0034 0434 1610' });
    expect((await read(ben, deal)).parcels[0].shipment.trackingUrl).toMatch(
      /^https:\/\/www\.dhl\.de\/.*=003404341610$/,
    );
    expect((await stepIn(ben, deal, 'address', { ...ADDRESS, street: 'Elsewhere 1' })).status).toBe(409);
    expect(JSON.stringify([await market.takeMail(), await ana.get('/me/activity')])).not.toMatch(
      /Musterweg|Sam Sample/,
    );

    for (const member of [ben, ana]) await stepIn(member, deal, 'confirm');
    await mailAfter(29 * DAY);
    expect(await storedParcels()).toHaveLength(1);
    await mailAfter(DAY);
    expect(await storedParcels()).toEqual([]);
  });

  test('in a swap both give an address and send, and a call-off erases the addresses', async () => {
    const deal = await agree({ handover: 'cod' }, true);
    for (const member of [ana, ben])
      await stepIn(member, deal, 'address', { ...ADDRESS, name: member.user.displayName });
    await stepIn(ben, deal, 'shipment', { carrier: 'other' });
    const { parcels } = await read(ana, deal);
    expect(parcels.map(({ address, shipment }) => [address.name, shipment?.carrier]).sort()).toEqual([
      ['Ana', 'other'],
      ['Ben', undefined],
    ]);
    await stepIn(ben, deal, 'withdraw', { from: 'accepted' });
    expect(await storedParcels()).toEqual([]);
  });

  test('after three days whoever’s turn it is gets one reminder, and the badge follows the turn', async () => {
    const deal = await agree({ handover: 'cod' });
    expect(await mailAfter(3 * DAY - HOUR)).toEqual([]);
    expect(await mailAfter(HOUR)).toEqual([
      'ana: Ben has taken no step for three days.',
      'ben: Your deal with Ana waits for your next step.',
    ]);
    expect([await mailAfter(9 * DAY), (await read(ana, deal)).stalled]).toEqual([[], true]);

    expect((await stepIn(ben, deal, 'address', ADDRESS)).body.stalled).toBe(false);
    for (const member of [ana, ben])
      await member.ok('POST', `/conversations/${deal.conversationId}/seen`, { stepId: '999999' });
    expect([(await ana.get('/me/inbox')).unseen, (await ben.get('/me/inbox')).unseen]).toEqual([1, 0]);
  });
});

describe('confirming', () => {
  test('one side’s word sells its own copy and counts nothing, until the other confirms', async () => {
    const deal = await agree({}, true);
    await ana.ok('POST', `/ads/${deal.adId}/sold`);
    expect([await statusOf(ana, deal.adId), await statusOf(ben, deal.offeredAdId), await dealsOf(ana)]).toEqual([
      'sold',
      'active',
      0,
    ]);
    expect((await stepIn(ana, deal, 'decline', { from: 'accepted' })).status).toBe(409);
    expect((await stepIn(ana, deal, 'dispute')).status).toBe(409);
    expect((await market.takeMail())[0].text).toMatch(/Ana confirmed the handover[^]*complete in 14 days/);

    const answers = await Promise.all([stepIn(ben, deal, 'confirm'), stepIn(ben, deal, 'confirm')]);
    expect(answers.map(({ body }) => body.completed)).toEqual([true, true]);
    expect([await statusOf(ben, deal.offeredAdId), await dealsOf(ana), await dealsOf(ben)]).toEqual(['sold', 1, 1]);
    expect((await stepIn(ben, deal, 'dispute')).status).toBe(409);
  });

  test('an objection frees the objector’s copy and counts nothing, even after a block', async () => {
    const deal = await agree({}, true);
    expect((await stepIn(ben, deal, 'dispute')).status).toBe(409);
    await stepIn(ana, deal, 'confirm');
    await ana.ok('PUT', `/me/blocks/${ben.user.id}`);
    expect(await market.takeMail()).toMatchObject([{ recipient: 'ben@example.com' }]);
    for (let time = 0; time < 2; time++)
      expect((await stepIn(ben, deal, 'dispute')).body).toMatchObject({ disputed: true, completed: false });
    await mailAfter(20 * DAY);
    expect(await ben.get(`/ads/${deal.offeredAdId}`)).toMatchObject({ status: 'active', reserved: false });
    expect([await dealsOf(ana), await dealsOf(ben)]).toEqual([0, 0]);
  });

  test('without an objection the deal counts after 14 days', async () => {
    const deal = await agreeDeal(ana, ben);
    await stepIn(ben, deal, 'confirm');
    await mailAfter(14 * DAY - HOUR);
    expect([(await read(ana, deal)).completed, await statusOf(ana, deal.adId)]).toEqual([false, 'active']);
    expect(await mailAfter(HOUR)).toEqual([
      expect.stringMatching(/^ana: Nobody objected/),
      expect.stringMatching(/^ben: Nobody objected/),
    ]);
    expect([await dealsOf(ben), await statusOf(ana, deal.adId)]).toEqual([1, 'sold']);
  });
});
