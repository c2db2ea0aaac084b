import { seededRandom } from '#server/demo/random';
import { signUp } from '#server/testing/client';
import { allPages, ask, write } from '#server/testing/messages';
import { wishFor } from '#server/testing/swaps';
import { LIMITS } from '#src/utils/rules/core/limits';
import {
  answer,
  button,
  click,
  conversationOf,
  deals,
  field,
  networkRests,
  tap,
  text,
  timeline,
} from './support/actions';
import { expect, test } from './support/test';

const DESKTOP = { viewport: { width: 1280, height: 800 } };
const STEPS = 70;

test('a new price shows in the conversation at once, as a line and on the button', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ad = await ana.publish({ price: 30 });
  const page = await open(conversationOf(await ask(ben, ad)), ben);
  await expect(button(page, 'Buy for 30 €')).toBeVisible();
  await ana.ok('PUT', `/ads/${ad.id}`, await ana.adBody({ price: 22 }));
  await expect(button(page, 'Buy for 22 €')).toBeVisible();
  await expect(timeline(page).getByRole('article').last()).toContainText('Ana changed the price to 22 €');
});

test('an open conversation asks nothing while nothing happens', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const message = await ask(ben, await ana.publish());
  const page = await open('/', ben);
  await page.clock.install();
  await page.goto(conversationOf(message));
  await expect(timeline(page)).toBeVisible();
  await networkRests(page);
  const asked = [];
  page.on('request', request => request.url().includes('/assets/') || asked.push(request.url()));
  await page.clock.runFor(15_000);
  await networkRests(page);
  expect(asked).toEqual([]);
});

for (const [fault, mistreat] of Object.entries({ refuses: route => route.fulfill({ status: 502 }), holds: () => {} }))
  test(`the app catches up behind a proxy that ${fault} the stream`, async ({ market, open }) => {
    const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
    const message = await ask(ben, await ana.publish());
    const page = await open('/', ben);
    await page.route('/me/events', mistreat);
    await page.goto(conversationOf(message));
    for (const words of ['First', 'Second']) {
      await expect(timeline(page)).toBeVisible();
      await write(ana, message.conversationId, words);
      await expect(text(page, words)).toBeVisible();
    }
  });

test('a hit badges the Wishlist tab until its list was opened', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await wishFor(ben, 'Hades');
  const page = await open('/', ben);
  await expect(button(page, 'Wishlist')).toBeVisible();
  await ana.publish({ title: 'Hades' });
  await tap(page, 'Wishlist, 1 waiting');
  await click(page.getByRole('tab', { name: /^Recent alerts/ }));
  await expect(button(page, 'Wishlist')).toBeVisible();
});

const STATES = { pending: 'Pending', accepted: 'Accepted', declined: 'Declined', withdrawn: 'Withdrawn' };

/** What the screens must say, worked out from the API and not by the app's own rules. */
function labelOf({ status, calledOff, disputed, role, proposedBy, meeting, confirmedBy }) {
  if (disputed) return 'Disputed';
  const isAsked =
    confirmedBy.length > 0 ? !confirmedBy.includes(role) : meeting?.agreed === false && meeting.proposedBy !== role;
  if (status === 'accepted' && isAsked) return 'Your step';
  if (calledOff) return 'Called off';
  return status === 'pending' && role !== proposedBy ? 'Your turn' : STATES[status];
}

test('in a random walk, both members’ screens agree with the API', async ({ market, open }) => {
  test.slow();
  const random = seededRandom(2027);
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ad = await ana.publish({ priceMode: 'offers', price: 60 });
  await ana.publish({ title: 'Hades', priceMode: 'offers' });
  const first = await ask(ben, ad);
  const address = `/conversations/${first.conversationId}`;
  const sides = [];
  for (const member of [ana, ben]) {
    const chat = await open(conversationOf(first), member, DESKTOP);
    // A second device, which shows the list.
    sides.push({ member, chat, list: await open('/offers', member), isOffline: false });
  }
  const [seller, buyer] = sides;
  const written = [first.text];
  const done = new Set();
  let amount = 10;

  async function propose({ chat }, opener, sender, isBundle = false) {
    await tap(chat, opener);
    if (isBundle) {
      await tap(chat, 'Add more from Ana');
      await click(chat.getByRole('checkbox', { name: /Hades/ }));
      await tap(chat, 'Go on with 1 game');
      await expect(button(chat, 'Change the games from Ana')).toBeVisible();
    }
    await field(chat, 'Your price').fill(String(++amount));
    await tap(chat, sender);
    await expect(chat.getByRole('dialog')).toBeHidden();
  }
  async function meet({ chat }, opener) {
    await tap(chat, opener);
    await field(chat, 'Time').fill('12');
    await field(chat, 'Place').fill(`Platform ${++amount}`);
    await tap(chat, 'Propose');
    await expect(chat.getByRole('dialog')).toBeHidden();
  }
  /** The seller never confirms, since the ad has to last the walk. */
  function handoverMoves(side, { meeting, confirmedBy, role }) {
    if (confirmedBy.length > 0) return side === seller && { dispute: () => answer(side.chat, 'It did not happen') };
    return {
      callOff: () => answer(side.chat, 'Call off'),
      meet: () => meet(side, meeting ? 'Propose another time or place' : 'Propose a meeting'),
      ...(meeting?.agreed === false && meeting.proposedBy !== role && { agree: () => tap(side.chat, 'Agree to meet') }),
      ...(side === buyer && { confirm: () => answer(side.chat, 'I have got it') }),
    };
  }
  async function connect(side, isOffline) {
    side.isOffline = isOffline;
    for (const page of [side.chat, side.list]) await page.context().setOffline(isOffline);
  }
  async function movesOf(side) {
    const { offers } = await side.member.get(address);
    const [offer, made] = [offers[0], offers.filter(each => !each.parentOfferId).length];
    const label = offer && labelOf(offer);
    const anywhere = {
      async write() {
        written.push(`Note ${written.length}`);
        await field(side.chat, 'Message').fill(written.at(-1));
        await tap(side.chat, 'Send');
      },
      [side.isOffline ? 'return' : 'leave']: () => connect(side, !side.isOffline),
      ...(side === seller && {
        reprice: async () =>
          ana.ok('PUT', `/ads/${ad.id}`, await ana.adBody({ priceMode: 'offers', price: 60 + ++amount })),
      }),
    };
    if (side.isOffline) return anywhere;
    const answering = {
      'Your turn': {
        counter: () => propose(side, 'Counter', 'Send counter-offer'),
        accept: () => answer(side.chat, 'Accept'),
        decline: () => answer(side.chat, 'Decline'),
      },
      Pending: { withdraw: () => answer(side.chat, 'Withdraw') },
    }[label];
    const offering = {
      offer: () => propose(side, 'Propose price', 'Send offer'),
      bundle: () => propose(side, 'Propose price', 'Send offer', true),
    };
    const dealing =
      offer?.status === 'accepted'
        ? handoverMoves(side, offer)
        : (answering ?? (side === buyer && made < LIMITS.offersOnOneAdPerDay && offering));
    // Each of these costs one of the day's few offers, so it is played once.
    const spent = ['withdraw', 'decline', 'callOff'].filter(name => done.has(name));
    const left = Object.entries(dealing || {}).filter(([name]) => !spent.includes(name));
    return left.length > 0 && random.between(0, 1) < 0.8 ? Object.fromEntries(left) : anywhere;
  }
  async function expectAgreement({ member, chat, list }) {
    const { ad: shown, offers, role } = await member.get(address);
    const { unseen } = await member.get('/me/inbox');
    const soon = { timeout: 1_000 };
    await expect(chat.getByRole('link', { name: /Zelda/ }).first()).toContainText(`${shown.price} €`, soon);
    for (const page of [chat, list])
      await expect(button(page, unseen ? `Offers, ${unseen} waiting` : 'Offers')).toBeVisible(soon);
    const label = offers[0] && labelOf(offers[0]);
    // With the conversation in view, nothing stays unseen.
    expect(unseen).toBe(Number(label === 'Your turn' || label === 'Your step'));
    if (!label) return;
    const card = timeline(chat)
      .getByRole('article')
      .filter({ hasText: /^(Your|\w+’s) (counter-)?offer/ })
      .last();
    await expect(card).toContainText(
      new RegExp(`${label}.*You ${role === 'buyer' ? 'pay' : 'get'} ${offers[0].total} €`),
      soon,
    );
    await expect(deals(list)).toContainText(label, soon);
    await expect(button(chat, 'Accept')).toHaveCount(Number(label === 'Your turn'), soon);
  }

  for (let step = 0; step < STEPS; step++) {
    const moves = Object.entries(await movesOf(random.pick(sides)));
    const untried = moves.filter(([each]) => !done.has(each));
    const [name, move] = random.pick(untried.length > 0 ? untried : moves);
    await test.step(`${step}: ${name}`, async () => {
      await move();
      for (const side of sides)
        if (!side.isOffline) await expect(() => expectAgreement(side)).toPass({ timeout: 15_000 });
    });
    done.add(name);
  }
  for (const side of sides) await connect(side, false);
  for (const side of sides) {
    await expect(() => expectAgreement(side)).toPass({ timeout: 15_000 });
    await expect(text(timeline(side.chat), /^Note \d+$/)).toHaveCount(written.length - 1);
  }
  expect((await allPages(ana, `${address}/messages`)).map(message => message.text).sort()).toEqual(written.sort());
  expect([...done]).toEqual(
    expect.arrayContaining(['leave', 'return', 'write', 'bundle', 'accept', 'meet', 'confirm', 'dispute']),
  );
});
