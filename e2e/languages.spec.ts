import { signUp } from '#server/testing/client';
import { ask } from '#server/testing/messages';
import { answer, cards, choose, click, deals, field, openDeal, tap, text } from './support/actions';
import { myAds } from './support/actions';
import { expect, test } from './support/test';

const GERMAN_BROWSER = { locale: 'de-DE' };

/** The languages of which this page has downloaded any sentences. */
const downloadedLanguages = page =>
  page.evaluate(() => [
    ...new Set(performance.getEntriesByType('resource').flatMap(({ name }) => /text-(\w\w)-/.exec(name)?.[1] ?? [])),
  ]);

async function expectMail(market, to, subject) {
  await expect.poll(() => market.output()).toContain(`Mail to ${to}@example.com: ${subject}`);
}

test('a German lists, haggles and completes with an English buyer', async ({ market, open }) => {
  const seller = await open('/', undefined, GERMAN_BROWSER);
  await expect(seller.locator('html')).toHaveAttribute('lang', 'de');
  await tap(seller, 'Verkaufen');
  await field(seller, 'E-Mail-Adresse').fill('jana@example.com');
  await tap(seller, 'Code senden');
  await field(seller, 'Code').fill(await market.codeFor('jana@example.com'));
  await tap(seller, 'Anmelden');
  await field(seller, 'Anzeigename').fill('Jana');
  await field(seller, 'PLZ oder Ort').fill('10115');
  await tap(seller, 'Weiter');
  await field(seller, 'Im Katalog suchen').fill('hades');
  await tap(seller, /^Hades(?! II)/);
  await choose(seller, 'Switch');
  await tap(seller, 'Weiter');
  await choose(seller, 'Wie neu');
  await tap(seller, 'Weiter');
  await tap(seller, 'Weiter');
  await expect(text(seller, 'Preis fehlt')).toBeVisible();
  await choose(seller, 'Verhandlungsbasis');
  await field(seller, 'Preisvorstellung (optional)').fill('22.50');
  for (const question of [
    'Würdest du es tauschen?',
    'Wie übergibst du es?',
    'Zeig dein Exemplar',
    'So sehen es die Käufer',
  ]) {
    await tap(seller, 'Weiter');
    await expect(text(seller, question)).toBeVisible();
  }
  await tap(seller, 'Einstellen');
  await expect(myAds(seller)).toContainText([/Wie neu.*22,50\s€ VB/]);

  const buyer = await open('/', await signUp(market, 'Ben'));
  await expect(cards(buyer)).toContainText([/22\.50 € or offer.*Like new/]);
  await click(cards(buyer));
  await tap(buyer, 'Propose price');
  await field(buyer, 'Your price').fill('17,50');
  await tap(buyer, 'Send offer');
  await expectMail(market, 'jana', 'Neues Angebot für Hades');

  await seller.goto('/offers');
  await expect(deals(seller)).toContainText(/Du bist dran.*Du bekommst 17,50\s€/);
  await openDeal(seller);
  await tap(seller, 'Gegenangebot');
  await field(seller, 'Dein Preis').fill('20');
  await tap(seller, 'Gegenangebot senden');
  await expectMail(market, 'ben', 'New counter-offer for Hades');
  await buyer.reload();
  await tap(buyer, 'Accept');
  await tap(buyer.getByRole('dialog'), 'Accept');
  await expectMail(market, 'jana', 'Dein Gegenangebot für Hades wurde angenommen');

  await seller.goto('/my-ads');
  await click(cards(seller).filter({ visible: true }).last());
  await tap(seller, 'Als verkauft markieren');
  await tap(seller, 'Ja, an Ben');
  await expect(seller.getByRole('link', { name: 'Verkauft an Ben' })).toBeVisible();
  await expectMail(market, 'ben', 'News of your deal for Hades');
  await answer(buyer, 'I have got it');
  await expectMail(market, 'jana', 'Dein Deal für Hades ist abgeschlossen');
  expect([await downloadedLanguages(seller), await downloadedLanguages(buyer)]).toEqual([['de'], ['en']]);
});

test('a German finds a game, and Account changes the language at once and on each device', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  for (const title of ['Hades', 'Elden Ring']) await ana.publish({ title, price: 12.5 });
  const page = await open('/', ana, GERMAN_BROWSER);
  await field(page, 'Spiele suchen').fill('hadse');
  await expect(cards(page)).toContainText([/12,50\s€.*Hades.*gerade eben/]);
  await tap(page, 'Konto');
  await choose(page, 'English');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await tap(page, 'Back');
  await expect(cards(page)).toContainText([/12\.50 €.*Hades.*just now/]);
  await expect(field(await open('/', ana, GERMAN_BROWSER), 'Search games')).toBeVisible();
});

test('a member’s own direction disturbs neither the sentence around it nor the next line', async ({ market, open }) => {
  const [ana, nur] = [await signUp(market, 'Ana'), await signUp(market, 'Nur')];
  await nur.ok('PATCH', '/me', { displayName: 'نور' });
  const ad = await ana.publish();
  await nur.offer(ad);
  const { conversationId } = await ask(nur, ad, 'שלום\n2 questions: is it boxed?');
  const page = await open(`/conversation/${conversationId}`, ana);
  const drawnInOrder = (element, words) => {
    const node = [...element.childNodes].find(child => child.textContent.includes(words[0]));
    const lefts = words.map(word => {
      const range = document.createRange();
      range.setStart(node, node.textContent.lastIndexOf(word));
      range.setEnd(node, node.textContent.lastIndexOf(word) + word.length);
      return range.getBoundingClientRect().left;
    });
    return lefts.every((left, index) => index === 0 || left > lefts[index - 1]);
  };
  expect(await page.getByText('2 questions').evaluate(drawnInOrder, ['2', 'questions', '?'])).toBe(true);
  expect(await page.getByText(/’s offer$/).evaluate(drawnInOrder, ['نور', 'offer'])).toBe(true);
});
