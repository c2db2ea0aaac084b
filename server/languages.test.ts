import path from 'node:path';
import { readSettings } from './settings';
import { Caller, Member, signUp } from './testing/client';
import { marketForEachTest } from './testing/eachTest';
import { startInMemory } from './testing/inMemory';
import { signUpModerator } from './testing/moderators';
import { queueOf, report } from './testing/reports';

const market = marketForEachTest({ webRoot: path.join(__dirname, '../dist/web') });

const speaking = (language, server = market) => new Caller(server.url, undefined, language);
const signUpInGerman = name => signUp({ ...market, visitor: speaking('de') }, name);
const mailTo = (mails, name) => mails.filter(mail => mail.recipient === `${name}@example.com`);

test.each([
  ['de-AT,de;q=0.9,en;q=0.8', 'Melde dich an, um fortzufahren'],
  ['fr,de;q=0.5', 'Melde dich an, um fortzufahren'],
  ['de;q=0.2,en-US', 'Sign in to continue'],
  ['fr', 'Sign in to continue'],
  [';;q=', 'Sign in to continue'],
])('with Accept-Language %j a refusal says %j, under one code', async (header, message) => {
  expect((await speaking(header).call('GET', '/me')).body).toMatchObject({ code: 'refusal.signIn', message });
});

test('a refusal gives its parameters, and words them and its fields in the language asked for', async () => {
  const ad = await (await signUp(market, 'Ana')).publish({ priceMode: 'offers', minOffer: '12.50' });
  const ben = await signUp(market, 'Ben');
  const message = 'Der Verkäufer nimmt Angebote ab 12,50\u00a0€ an';
  expect((await new Member(market.url, ben.token, ben.user, 'de').tryOffer(ad, { amount: '9,50' })).body).toEqual({
    code: 'invalid.belowMinimum',
    params: { price: 12.5 },
    message,
    fields: { amount: message },
  });
});

test('DEFAULT_LANGUAGE is for whoever names no language that we speak', async () => {
  const german = await startInMemory({ env: { DEFAULT_LANGUAGE: 'DE' } });
  try {
    const said = async language => (await speaking(language, german).call('GET', '/me')).body.message;
    expect([await said(undefined), await said('fr'), await said('en')]).toEqual([
      'Melde dich an, um fortzufahren',
      'Melde dich an, um fortzufahren',
      'Sign in to continue',
    ]);
    expect((await german.visitor.get('/meta')).defaultLanguage).toBe('de');
  } finally {
    await german.close();
  }
  expect(() => readSettings({ DEFAULT_LANGUAGE: 'fr' })).toThrow(/DEFAULT_LANGUAGE.*de/);
});

test('a code comes in the language in which it was asked for', async () => {
  await speaking('de').ok('POST', '/auth/code', { email: 'ana@example.com' });
  expect((await market.takeMail('codes'))[0].subject).toMatch(/^\d{6} ist dein Code/);
});

test('each side gets mail in their own language, whoever caused it', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUpInGerman('Ben')];
  const ad = await ana.publish({ title: 'Hades', price: 12.5 });
  await new Member(market.url, ben.token, ben.user, 'de').offer(ad);
  const [toAna] = await market.takeMail();
  expect([toAna.subject, toAna.text]).toEqual(['New offer for Hades', expect.stringContaining('12.50 €')]);

  await ana.ok('DELETE', `/ads/${ad.id}`);
  const [toBen] = await market.takeMail();
  expect(toBen.subject).toBe('Dein Angebot für Hades wurde abgelehnt');
  expect(toBen.text).toContain('Der Verkäufer hat die Anzeige gelöscht.');
  expect(toBen.text).toContain('12,50\u00a0€');
});

test('a choice holds for queued mail, and outlasts a sign-in in another language', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await ben.offer(await ana.publish({ title: 'Hades' }));
  await ana.ok('PATCH', '/me', { language: 'de' });
  expect(mailTo(await market.takeMail(), 'ana')[0].subject).toBe('Neues Angebot für Hades');
  expect((await signUp(market, 'Ana')).user).toMatchObject({ language: 'de', isLanguageChosen: true });
  expect((await ana.call('PATCH', '/me', { language: 'fr' })).status).toBe(422);
});

test('a member whom 0.2.0 stored gets the language of their next visit, and keeps it', async () => {
  const ana = await signUp(market, 'Ana');
  await market.context.db.updateTable('users').set({ language: null }).execute();
  expect((await new Caller(market.url, ana.token, 'de').get('/me')).language).toBe('de');
  expect((await new Caller(market.url, ana.token, 'en').get('/me')).language).toBe('de');
});

test('an English moderator’s usual reason reaches a German seller in German, as the receipt does a visitor', async () => {
  const [ana, mo] = [await signUpInGerman('Ana'), await signUpModerator(market)];
  const ad = await ana.publish();
  await report(speaking('de'), { adId: ad.id, email: 'vera@example.com' });
  expect(mailTo(await market.takeMail(), 'vera')[0].subject).toBe('Deine Meldung ist angekommen');
  await mo.ok('POST', `/moderation/reports/${(await queueOf(mo))[0].id}/hide`, { grounds: ['fakeAd'] });
  const [statement] = mailTo(await market.takeMail(), 'ana');
  expect(statement.subject).toBe('Deine Anzeige wurde ausgeblendet');
  expect(statement.text).toContain('Die Anzeige sieht nach Betrug aus');
});

test('an alert and its unsubscribe page are in German', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUpInGerman('Ben')];
  await ben.ok('PATCH', '/me', { emailAlerts: true });
  await ben.ok('POST', '/me/wishlist', { gameId: (await ben.game('Hades')).id });
  await ana.publish({ title: 'Hades', price: 12.5, priceMode: 'offers' });
  await market.runJobs('chores');
  const [alert] = await market.takeMail('alerts');
  expect(alert.subject).toBe('Hades ist zu haben: 12,50\u00a0€ VB');
  const page = String(await speaking('de').get(/\/unsubscribe\/\S+/.exec(alert.text)[0]));
  expect(page).toMatch(/<html lang="de">.*Benachrichtigungen abbestellen\?/s);
});

test('a shared ad’s preview follows the language, and tells caches so', async () => {
  const ad = await (await signUp(market, 'Ana')).publish({ price: 12.5 });
  const { body, headers } = await speaking('de').call('GET', `/ad/${ad.id}`, undefined, { accept: 'text/html' });
  expect(String(body)).toMatch(/<html lang="de".*og:description" content="[^"]*Gut/s);
  expect(String(body)).toContain('12,50\u00a0€');
  expect(String(body)).not.toContain('text-en-');
  expect(headers.get('vary')).toMatch(/accept-language/i);
});

test('the built-in legal pages are in both languages, under one version', async () => {
  const [english, german] = [await speaking('en').get('/legal/terms'), await speaking('de').get('/legal/terms')];
  expect(JSON.stringify(german.blocks)).toContain('Vorkasse');
  expect(JSON.stringify(english.blocks)).toContain('in advance');
  expect(german.version).toBe(english.version);
});
