import { signUp, signUpMany, ZELDA } from '#server/testing/client';
import { jpeg, picture } from '#server/testing/fixtures';
import { ask, write } from '#server/testing/messages';
import { mustRun } from '#server/testing/process';
import { decide, queueOf, report } from '#server/testing/reports';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import { button, choose, click, field, pickGame, tap, text, tick } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const SCAM = 'Pay by gift card first, and I will post it.';

async function moderatorOf(market, dataDir, name = 'Mo') {
  const member = await signUp(market, name);
  await mustRun(dataDir, 'moderator', 'add', member.user.email);
  return member;
}

/** All but sign-in codes, each as its subject and text. */
function mailTo(market, { user }) {
  const mails = market.output().matchAll(/^Mail to (\S+): (.*(?:\n {2}\|.*)*)/gm);
  return [...mails].filter(([, to, mail]) => to === user.email && !/^\d{6} /.test(mail)).map(([, , mail]) => mail);
}

const subjectsTo = (market, member) => mailTo(market, member).map(mail => mail.split('\n')[0]);
const link = (page, name) => page.getByRole('link', { name });
const tab = (page, name) => click(page.getByRole('tab', { name }));
const widthOf = image => image.evaluate(element => element.naturalWidth);
const expectLoaded = image => expect.poll(() => widthOf(image)).toBeGreaterThan(0);

async function rule(page, action, confirmation, reason?) {
  await tap(page, action);
  if (reason) await field(page, 'Reason').fill(reason);
  await tap(page, confirmation);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a scam is reported, hidden and its seller suspended, and both are undone', async ({ market, dataDir, open }) => {
  test.slow();
  const [mo, sam, ben] = [await moderatorOf(market, dataDir), await signUp(market, 'Sam'), await signUp(market, 'Ben')];
  const photos = [await sam.upload(await jpeg()), await sam.upload(await jpeg(600, 800))];
  const ad = await sam.publish({ description: SCAM, photos: photos.map(({ id }) => id) });
  const otherAd = await sam.publish({ title: 'Hades' });

  const buyer = await open(`/ad/${ad.id}`, ben);
  await tap(buyer, 'Report');
  await choose(buyer, 'Scam or fake');
  await field(buyer, 'What should we know? (optional)').fill('Wants <b>gift cards</b>');
  await tap(buyer, 'Send report');
  await tap(buyer, 'Done');
  await expect.poll(() => subjectsTo(market, ben)).toEqual(['We have received your report']);

  const page = await open('/account', mo);
  const addresses: string[] = [];
  page.on('request', request => addresses.push(request.url()));
  await tap(page, 'Moderation');
  await click(link(page, `${ZELDA}, Ad by Sam, 1 report`));
  await expect(text(page, SCAM)).toBeVisible();
  await expect(text(page, 'Wants <b>gift cards</b>').last()).toBeVisible();
  await rule(page, 'Hide ad', 'Hide and send', 'It asks for prepayment');
  await expect(text(page, 'Ad taken down')).toBeVisible();
  await rule(page, 'Suspend', 'Suspend and send', 'Fraud on buyers');
  await expect(text(page, 'Member suspended')).toBeVisible();

  await expect.poll(() => subjectsTo(market, sam)).toEqual(['Your ad was taken down', 'Your account is suspended']);
  const [hidden, suspended] = mailTo(market, sam);
  expect(hidden).toMatch(/It asks for prepayment[^]*You can object/);
  expect(suspended).toMatch(/Fraud on buyers[^]*You can object/);
  expect(hidden + suspended).not.toMatch(/\bben\b|gift cards/i);
  await expect
    .poll(() => mailTo(market, ben)[1])
    .toMatch(/^The decision on your report[^]*no longer on the marketplace/);
  await buyer.reload();
  await expect(text(buyer, 'This ad is no longer available')).toBeVisible();
  expect(await ben.search()).toEqual([]);

  // A browser of its own has nothing cached from before the photos were hidden.
  expect((await ben.call('GET', photos[0].url)).status).toBe(404);
  const later = await open(page.url(), mo);
  later.on('request', request => addresses.push(request.url()));
  await expectLoaded(button(later, 'Photo 1 of 2').locator('img'));
  await tap(later, 'Photo 2 of 2');
  await expect.poll(() => widthOf(later.getByRole('img', { name: 'The reported photo' }))).toBe(600);
  expect(addresses.filter(address => address.includes(mo.token))).toEqual([]);

  await rule(page, 'Reinstate', 'Reinstate and send');
  await tap(page, 'Done');
  await expect(text(page, 'No report is waiting')).toBeVisible();
  await tab(page, 'Log');
  await rule(page, `Restore ad: ${ZELDA}`, 'Restore and send');
  await expect(text(page, 'Restored an ad')).toBeVisible();
  await expect(button(page, /^(Restore|Reinstate)/)).toHaveCount(0);

  await expect
    .poll(() => subjectsTo(market, sam).slice(2))
    .toEqual(['Your account is no longer suspended', 'Your ad was restored']);
  expect((await ben.search()).map(({ id }) => id).sort()).toEqual([ad.id, otherAd.id].sort());
  const visitor = await open(`/ad/${ad.id}`);
  await expect(text(visitor, SCAM)).toBeVisible();
  for (const { id } of photos) await expectLoaded(visitor.locator(`img[src*="${id}"]`).first());
  expect(mailTo(market, ben)).toHaveLength(2);
});

test('a moderator who comes second sees what was decided, and goes on', async ({ market, dataDir, open }) => {
  const [mo, nia] = [await moderatorOf(market, dataDir), await moderatorOf(market, dataDir, 'Nia')];
  const [sam, ben] = [await signUp(market, 'Sam'), await signUp(market, 'Ben')];
  const ad = await sam.publish();
  const first = await report(ben, { adId: ad.id });
  await ask(ben, ad);
  await report(sam, { memberId: ben.user.id });
  const page = await open(`/moderation/case/${first.id}`, mo);
  await tap(page, 'Hide ad');
  await field(page, 'Reason').fill('My own words.');
  await tick(page, 'Scam');
  await decide(nia, first, 'dismiss');
  await tap(page, 'Hide and send');
  await expect(text(page, 'Dismissed')).toBeVisible();
  await expect(page.getByText(/^By Nia/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await ben.get(`/ads/${ad.id}`)).toMatchObject({ status: 'active' });
  await tap(page, 'Hide ad');
  await expect(field(page, 'Reason')).toHaveValue('My own words.');
  await tap(page, 'Close');

  await tap(page, 'Next');
  await expect(page.getByRole('heading', { name: 'Ben' })).toBeVisible();
  await rule(page, 'Dismiss', 'Dismiss and send');
  await tap(page, 'Done');
  await choose(page, 'Dismissed');
  await expect(link(page, '1 report')).toHaveCount(2);
});

test('an ad that went down with its seller can be hidden for itself', async ({ market, dataDir, open }) => {
  const [mo, sam, ben] = [await moderatorOf(market, dataDir), await signUp(market, 'Sam'), await signUp(market, 'Ben')];
  const { id } = await report(ben, { adId: (await sam.publish()).id });
  const page = await open(`/moderation/case/${id}`, mo);
  await rule(page, 'Suspend', 'Suspend and send', 'Fraud');
  await expect(text(page, 'Member suspended')).toBeVisible();
  await rule(page, 'Hide ad', 'Hide and send', 'A fake');
  await rule(page, 'Restore ad', 'Restore and send');
  await expect(text(page, 'The ad comes back once its seller is reinstated')).toBeVisible();
  expect((await mo.get('/moderation/log')).items).toContainEqual(
    expect.objectContaining({ action: 'hide', canUndo: false }),
  );
  await rule(page, 'Hide ad', 'Hide and send', 'A fake after all');
  await expect(button(page, 'Restore ad')).toBeVisible();
  await rule(page, 'Reinstate', 'Reinstate and send');
  expect(await ben.search()).toEqual([]);
  await rule(page, 'Restore ad', 'Restore and send');
  expect(await ben.search()).toHaveLength(1);
});

test('an ad that its seller deleted is still shown as it was', async ({ market, dataDir, open }) => {
  const [mo, sam, ben] = [await moderatorOf(market, dataDir), await signUp(market, 'Sam'), await signUp(market, 'Ben')];
  const ad = await sam.publish({ description: SCAM, photos: [(await sam.upload(await jpeg())).id] });
  const { id } = await report(ben, { adId: ad.id });
  await sam.ok('DELETE', `/ads/${ad.id}`);
  const page = await open(`/moderation/case/${id}`, mo);
  await expect(text(page, SCAM)).toBeVisible();
  await expectLoaded(button(page, 'Photo 1 of 1').locator('img'));
  await rule(page, 'Uphold', 'Uphold and send', 'A scam');
  await expect(text(page, 'Acted on')).toBeVisible();
});

test('many reports show each version of an ad once', async ({ market, dataDir, open }) => {
  const [mo, sam] = [await moderatorOf(market, dataDir), await signUp(market, 'Sam')];
  const ad = await sam.publish({ description: SCAM });
  const [last, ...others] = await signUpMany(market, 'Buyer', PAGE_SIZE + 1);
  for (const buyer of others) await report(buyer, { adId: ad.id });
  await sam.ok('PUT', `/ads/${ad.id}`, await sam.adBody({ description: 'Harmless now' }));
  const { id } = await report(last, { adId: ad.id, note: 'The last word' });
  const page = await open(`/moderation/case/${id}`, mo);
  await tap(page, 'Show more reports');
  await tap(page, 'Show more reports');
  await expect(text(page, 'The last word')).toBeVisible();
  await expect(text(page, SCAM)).toHaveCount(1);
  await expect(text(page, 'Harmless now')).toHaveCount(1);
});

test('only a moderator gets the screens, and only while they have the role', async ({ market, dataDir, open }) => {
  const [mo, ben] = [await moderatorOf(market, dataDir), await signUp(market, 'Ben')];
  const member = await open('/account', ben);
  const scripts = () =>
    member.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  await expect.poll(scripts).toContain('MemberPage');
  expect(await scripts()).not.toContain('moderationPages');
  await expect(button(member, 'Moderation')).toBeHidden();
  await member.goto('/moderation');
  await expect(text(member, 'This page is for moderators')).toBeVisible();
  expect(await scripts()).toContain('moderationPages');
  await expect(button(await open('/moderation/case/1'), 'Sign in').last()).toBeVisible();

  await mo.publish();
  const own = await report(ben, { memberId: mo.user.id });
  const page = await open(`/moderation/case/${own.id}`, mo);
  await expect(text(page, 'This report is for another moderator')).toBeVisible();
  await page.goto('/moderation/case/999');
  await expect(text(page, 'There is no report at this address')).toBeVisible();
  await tap(page, 'Open the queue');
  await expect(text(page, 'No report is waiting')).toBeVisible();
  await mustRun(dataDir, 'moderator', 'remove', mo.user.email);
  await tab(page, 'Log');
  await expect(text(page, 'This page is for moderators')).toBeVisible();
  await expect(button(page, 'Browse ads')).toBeVisible();
});

test('titles are confirmed, merged and rejected', async ({ market, dataDir, open }) => {
  const [mo, ana] = [await moderatorOf(market, dataDir), await signUp(market, 'Ana')];
  for (const title of ['moss gardn', 'My old socks', 'Taken first'])
    await ana.ok('POST', '/games/requests', { title, platformId: 'switch' });
  const game = await ana.ok('POST', '/games', { title: 'Green elf game', platformId: 'switch' });
  const photos = [(await ana.upload(await jpeg())).id];
  const ad = await ana.publish({ gameId: game.id, platformId: 'switch', photos });
  const page = await open('/moderation?tab=games', mo);

  await tap(page, 'Confirm moss gardn on Switch');
  await field(page, 'Title').fill(ZELDA);
  await tap(page, 'Add to the catalogue');
  await expect(page.getByText('The catalogue has this title')).toBeVisible();
  await field(page, 'Title').fill('Moss Garden');
  await field(page, 'Year of release (optional)').fill('2019');
  await tap(page, 'Add to the catalogue');
  await expect(text(page, 'moss gardn')).toBeHidden();
  expect(await ana.game('Moss Garden')).toMatchObject({ title: 'Moss Garden', releaseYear: 2019 });

  await tap(page, 'Merge Green elf game on Switch');
  await expect(field(page, 'Search the catalogue')).toHaveValue('Green elf game');
  await expect(text(page, 'Not in the list?')).toBeHidden();
  await pickGame(page, 'zelda breath', 'Breath of the Wild');
  await expect(page.getByText('This cannot be undone')).toBeVisible();
  expect((await ana.get(`/ads/${ad.id}`)).title).toBe('Green elf game');
  await tap(page, 'Merge for good');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await ana.get(`/ads/${ad.id}`)).title).toBe(ZELDA);

  await expect(text(page, 'Green elf game')).toBeHidden();
  await rule(page, 'Reject My old socks on Switch', 'Reject title', 'Not a game');
  await expect(text(page, 'My old socks')).toBeHidden();
  const [{ key }] = (await mo.get('/moderation/games')).items;
  await mo.ok('POST', '/moderation/games/reject', { key, reason: 'On another device' });
  await rule(page, 'Reject Taken first on Switch', 'Reject title', 'Not a game');
  await expect(text(page, 'This title has already been dealt with')).toBeVisible();
  await expect(text(page, 'No title is waiting')).toBeVisible();
});

/** A queue with a case of each kind, some history, and two titles. */
async function fillQueues(market, mo) {
  const [sam, ana] = [await signUp(market, 'Sam'), await signUp(market, 'Ana')];
  const buyers = await signUpMany(market, 'Buyer', 5);
  const photos: string[] = [];
  for (const hue of [0, 120, 240])
    photos.push((await sam.upload(await picture(600, 800).modulate({ hue }).jpeg().toBuffer())).id);
  await decide(
    mo,
    await report(ana, { adId: (await sam.publish({ title: 'Hades' })).id }),
    'hide',
    'A copied cartridge',
  );
  const ad = await sam.publish({ description: SCAM, photos });
  for (const [index, buyer] of buyers.entries())
    await report(buyer, { adId: ad.id, note: index % 2 ? '' : 'Wants a gift card before posting, and will not meet' });
  const { conversationId } = await ask(ana, ad, 'Can I pick it up?');
  await write(sam, conversationId, 'No. Send the code of the card today, or it goes to someone else.');
  await report(ana, { conversationId, note: 'Keeps pushing' });
  await report(sam, { memberId: ana.user.id, reason: 'offensive' });
  for (const title of ['Mario Kart 8', 'Elden Ring', 'Celeste', 'Metroid Dread'])
    await report(sam, {
      adId: (await ana.publish({ title })).id,
      reason: 'wrong_game',
      note: 'The photo is of another game',
    });
  await ana.ok('POST', '/games/requests', { title: 'moss gardn', platformId: 'switch' });
  await ana.ok('POST', '/games', { title: 'Green elf game', platformId: 'switch' });
}

for (const { name: size, options, look: inBothSchemes } of LOOKS) {
  test(`the moderation screens are accessible: ${size}`, async ({ market, dataDir, open }) => {
    test.slow();
    const mo = await moderatorOf(market, dataDir);
    await fillQueues(market, mo);
    const page = await open('/moderation', mo, options);
    async function look(name, sign) {
      await expect(sign).toBeVisible();
      await inBothSchemes(page, `moderation-${name}`);
    }

    await look('queue', link(page, '5 reports'));
    await expect(link(page, /\d reports?,/).first()).toContainText(ZELDA);
    await expect(page.getByRole('group', { name: 'Summary' })).toContainText(
      `${(await queueOf(mo)).length}Open reports`,
    );
    await click(link(page, 'Messages from Sam'));
    await look('messages', text(page, 'Can I pick it up?'));
    await page.goBack();
    await click(link(page, '5 reports'));
    await look('case', button(page, 'Photo 3 of 3').locator('img'));
    await tap(page, 'Hide ad');
    await tick(page, 'Scam');
    await look('hide', page.getByText('Sam is mailed your reason'));
    await tap(page, 'Hide and send');
    await look('decided', button(page, 'Next'));
    await page.goBack();
    await tab(page, 'Log');
    await look('log', text(page, '“A copied cartridge”'));
    await tab(page, 'Games');
    await look('games', text(page, 'moss gardn'));
    await tap(page, /^Confirm moss/);
    await look('confirm', field(page, 'Title'));
    await tap(page, 'Close');
    await tap(page, /^Merge Green/);
    await pickGame(page, 'zelda breath', 'Breath of the Wild');
    await look('merge', button(page, 'Merge for good'));
  });
}
