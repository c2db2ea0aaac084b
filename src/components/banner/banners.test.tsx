import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, FlatList, Platform, RefreshControl } from 'react-native';
import { cutNetwork, expectText, launch, marketForPhone, press, type } from '#jest/phoneApp';
import { adMob } from '#jest/standIns/adMob';
import { openLink } from '#jest/system';
import { signUp } from '#server/testing/client';
import config from '../../../app.json';

const market = marketForPhone();
let ana;
beforeAll(async () => {
  ana = await signUp(market, 'Ana');
  for (let price = 1; price <= 17; price++) await ana.publish({ title: 'Hades', price });
});
beforeEach(() => {
  Object.assign(adMob, { region: 'EEA', inventory: 'fill' });
  resize(390);
});

const HIDDEN_TOO = { includeHiddenElements: true };
const OPTIONS = 'Advertising privacy options';
const resize = width => Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
const banners = () => screen.queryAllByTestId('AdMob banner', HIDDEN_TOO);
const slotsWithRoom = () => screen.queryAllByText('Advertisement', HIDDEN_TOO);
const requests = () => adMob.calls.filter(call => call === 'banner').length;
const expectBanners = count => onceLaidOut(() => expect(screen.queryAllByTestId('AdMob banner')).toHaveLength(count));
const NO_FILL = { nativeEvent: { type: 'onAdFailedToLoad', code: 'no-fill', message: 'No ad to show.' } };
const fail = banner => act(() => banner.props.onNativeEvent(NO_FILL));

/** A list draws its first rows only, until it is told how much room it has. A phone tells it whenever the rows change. */
function layOut() {
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1).findByType('RCTScrollView');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 9000 } } });
  fireEvent(list, 'contentSizeChange', Dimensions.get('window').width, 9000);
  list
    .findAll(node => node.type === 'View' && node.props.onFocusCapture)
    .forEach((cell, row) =>
      cell.props.onLayout({ nativeEvent: { layout: { x: 0, y: row * 300, width: 390, height: 300 } } }),
    );
}

const onceLaidOut = check =>
  waitFor(
    () => {
      layOut();
      check();
    },
    { timeout: 60_000 },
  );

async function showAllCards() {
  await expectText(/^17\s€$/);
  await onceLaidOut(() => expect(screen.getByText(/^1\s€$/)).toBeOnTheScreen());
}

async function browse() {
  await launch();
  await showAllCards();
}

async function changeAnswerTo(choice) {
  adMob.answer = choice;
  await openLink('gameclassifieds://account');
  await press(OPTIONS);
  await waitFor(() => expect(adMob.stored).toBe(choice));
  await waitFor(() => expect(screen.getByRole('button', { name: OPTIONS })).not.toBeBusy());
}

test.each([390, 1024])('at %i points, a banner of the full width follows every 8th card', async width => {
  resize(width);
  await browse();
  await onceLaidOut(() => {
    const order = screen.getAllByText(/^(\d+\s€|Advertisement)$/).map(node => node.props.children);
    expect(order.flatMap((text, index) => (text === 'Advertisement' ? [index] : []))).toEqual([8, 17]);
  });
  expect(banners()[0].props).toMatchObject({
    unitId: config.bannerUnitIds[Platform.OS],
    sizeConfig: { sizes: ['INLINE_ADAPTIVE_BANNER'], width: width - 32 },
    request: '{}',
  });
});

test('AdMob neither starts nor is asked for a banner until the form is answered', async () => {
  let reply;
  adMob.answer = new Promise(resolve => (reply = resolve));
  await browse();
  expect(adMob.calls).toEqual(['consent form']);
  expect(slotsWithRoom()).toEqual([]);
  await act(async () => reply('consent'));
  await expectBanners(2);
  expect(adMob.calls).toEqual(['consent form', 'start', 'banner', 'banner']);
});

test('after a refusal there is no request and no gap, until the member agrees in Account', async () => {
  adMob.answer = 'refuse';
  await browse();
  expect(adMob.calls).toEqual(['consent form']);
  expect(slotsWithRoom()).toEqual([]);
  await changeAnswerTo('consent');
  expect(banners()).toHaveLength(2);
});

test('withdrawing consent removes the banners at once', async () => {
  await browse();
  await expectBanners(2);
  await changeAnswerTo('refuse');
  expect([...banners(), ...slotsWithRoom()]).toEqual([]);
  expect(adMob.calls.at(-1)).toBe('privacy options');
});

test('an opt-out that still allows banners replaces those on show', async () => {
  adMob.region = 'US';
  await browse();
  await expectBanners(2);
  await changeAnswerTo('refuse');
  expect(adMob.calls).toEqual(['start', 'banner', 'banner', 'privacy options', 'start', 'banner', 'banner']);
});

test('where no consent is needed, there are banners, no form and no privacy options', async () => {
  adMob.region = 'other';
  await browse();
  await expectBanners(2);
  await openLink('gameclassifieds://account');
  await screen.findByRole('button', { name: 'Data credits' });
  expect(screen.queryByText(OPTIONS)).toBeNull();
  expect(adMob.calls).not.toContain('consent form');
});

test('privacy options that cannot be opened say so, and change nothing', async () => {
  adMob.failing = ['showPrivacyOptionsForm'];
  await browse();
  await openLink('gameclassifieds://account');
  await press(OPTIONS);
  await expectText(/could not be opened/);
  expect(banners()).toHaveLength(2);
});

test.each([
  'requestInfoUpdate',
  'loadAndShowConsentFormIfRequired',
  'getConsentInfo',
  'getPurposeConsents',
  'initialize',
])('when %s fails, Browse works without banners', async call => {
  adMob.failing = [call];
  await browse();
  expect(requests()).toBe(0);
  expect(slotsWithRoom()).toEqual([]);
});

test('consent from an earlier launch holds when Google cannot be reached', async () => {
  Object.assign(adMob, { stored: 'consent', failing: ['requestInfoUpdate'] });
  await browse();
  await expectBanners(2);
});

test('an empty unit id turns AdMob off', async () => {
  const unit = jest.replaceProperty(config.bannerUnitIds, Platform.OS, '');
  await browse().finally(() => unit.restore());
  expect(adMob.calls).toEqual([]);
});

test('with no fill the slots collapse, and ask again for another search', async () => {
  adMob.inventory = 'no-fill';
  await browse();
  await waitFor(() => expect([requests(), banners().length, slotsWithRoom().length]).toEqual([2, 0, 0]));
  adMob.inventory = 'fill';
  await type('Search games', 'hades');
  await expectBanners(2);
});

test('a slot keeps room for a banner that is on its way, but not once the latest has failed', async () => {
  adMob.inventory = 'silence';
  await browse();
  expect(slotsWithRoom()).toHaveLength(2);
  expect(screen.queryByText('Advertisement')).toBeNull();
  for (const banner of banners()) fail(banner);
  await type('Search games', 'hades');
  // A slow machine has made more requests by now.
  await waitFor(() => expect(requests()).toBeGreaterThanOrEqual(4));
  expect(slotsWithRoom()).toEqual([]);
});

test('a banner stays when its renewal fails', async () => {
  await browse();
  await expectBanners(2);
  fail(banners()[0]);
  expect(banners()).toHaveLength(2);
});

test('a banner that crashes takes only its slot with it', async () => {
  const reports = jest.spyOn(console, 'error').mockImplementation(() => {});
  adMob.inventory = 'crash';
  await browse().finally(() => reports.mockRestore());
  expect(requests()).toBe(2);
  expect(slotsWithRoom()).toEqual([]);
});

test('offline the slots are collapsed, and they fill when the connection returns', async () => {
  adMob.inventory = 'network-error';
  await browse();
  cutNetwork();
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await expectText(/You’re offline/);
  expect(slotsWithRoom()).toEqual([]);
  adMob.inventory = 'fill';
  global.reachableServer = market.url;
  await expectBanners(2);
});

test('My ads has no banner', async () => {
  await launch('', ana);
  await waitFor(() => expect(adMob.calls).toContain('start'));
  await openLink('gameclassifieds://my-ads');
  await expectText('Active');
  await showAllCards();
  expect(screen.queryByText('Advertisement')).toBeNull();
});
