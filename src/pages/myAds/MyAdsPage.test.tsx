import { expectText, launch, marketForPhone, press } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';

const market = marketForPhone();

test('an ad paused on its page has moved to the Paused tab on return', async () => {
  const ana = await signUp(market, 'Ana');
  await (await signUp(market, 'Ben')).offer(await ana.publish({ title: 'Hades' }));
  await launch('my-ads', ana);
  await expectText('1 pending offer');
  await press(/Hades/, 'link');
  await press('Pause');
  await expectText('Resume');
  await press('Back');
  await expectText('You have nothing for sale right now');
  await press('Paused', 'tab');
  await expectText('Hades');
});
