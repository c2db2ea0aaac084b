import { expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { device } from '#jest/standIns/locales';
import { openLink } from '#jest/system';
import { signUp } from '#server/testing/client';

const market = marketForPhone();

test('a German phone finds a game and makes an offer, and Account changes the language', async () => {
  expect([Intl.RelativeTimeFormat, Intl.ListFormat, Intl.Segmenter]).toEqual([undefined, undefined, undefined]);
  device.languages = ['fr-CH', 'de-CH'];
  const ana = await signUp(market, 'Ana');
  await ana.publish({ title: 'Hades', priceMode: 'offers', price: 22.5 });
  const ben = await signUp(market, 'Ben');
  await launch('', ben);
  await expectText('22,50 € VB');
  await expectText(/gerade eben/);
  await press(/Hades/, 'link');
  await press('Preis vorschlagen');
  await type('Dein Preis', '19.50');
  await expectText('Du zahlst 19,50 €');
  await press('Angebot senden');
  await expectText(/Ana hat noch nicht geantwortet$/);
  expect(await meanwhile(ana.offers('received'))).toMatchObject([{ amount: 19.5 }]);

  await openLink('gameclassifieds://account');
  await press('English', 'radio');
  await expectText('Download my data');
  expect(await meanwhile(ben.get('/me'))).toMatchObject({ language: 'en', isLanguageChosen: true });
});
