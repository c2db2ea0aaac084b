import { screen } from '@testing-library/react-native';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { launch, marketForPhone, press } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';

const BAR = 48;
const market = marketForPhone();
beforeAll(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 24, bottom: BAR, left: 0, right: 0 });
});

/** Jest lays nothing out, so this adds up the padding, margins and spacers under an element, as far as its window. */
function roomUnder(element) {
  let room = 0;
  for (let node = element; node.parent && node.type !== Modal; node = node.parent) {
    const styleOf = each => (typeof each.type === 'string' && StyleSheet.flatten(each.props.style)) || {};
    const { paddingBottom = 0, marginBottom = 0 } = styleOf(node);
    const last = node.parent.children.at(-1);
    const spacer = last === node || last.props?.children ? 0 : (StyleSheet.flatten(last.props?.style)?.height ?? 0);
    room += paddingBottom + marginBottom + spacer;
  }
  return room;
}

async function expectClearOnce(found) {
  const room = roomUnder(await found);
  expect(room).toBeGreaterThanOrEqual(BAR);
  expect(room).toBeLessThan(2 * BAR);
}

test('a sheet clears the navigation bar, with and without a bar of buttons', async () => {
  const ad = await (await signUp(market, 'Ana')).publish({ priceMode: 'offers' });
  await launch(`ad/${ad.id}`);
  await expectClearOnce(screen.findByRole('button', { name: 'Propose price' }));
  await press('Propose price');
  await expectClearOnce(screen.findByRole('button', { name: 'Send code' }));
  screen.unmount();
  await launch();
  await press('Filters');
  await expectClearOnce(screen.findByRole('button', { name: /^Show( \d+)? ads?$/ }));
});

test('a screen without a bar of buttons clears it too', async () => {
  await launch('sign-in');
  await expectClearOnce(screen.findByRole('button', { name: 'Send code' }));
});
