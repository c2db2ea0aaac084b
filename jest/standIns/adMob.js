// The native half of react-native-google-mobile-ads, after the specs in its src/specs. Its JavaScript is the real one.
const { createElement, useEffect, useEffectEvent } = require('react');

/**
 * `region` is 'EEA', 'US' or 'other'. `answer` is what the member tells the next form, 'consent' or 'refuse', and
 * `stored` what they told the last. `failing` names the calls that reject. `inventory` is 'fill', 'silence', 'crash'
 * or an error code. `calls` lists the forms, starts and banner requests in their order.
 */
const adMob = {};

const ERRORS = {
  requestInfoUpdate: 'consent-update-failed',
  loadAndShowConsentFormIfRequired: 'consent-form-error',
  showPrivacyOptionsForm: 'privacy-options-form-error',
  getPurposeConsents: 'consent-string-error',
};

function consentInfo() {
  const { region, stored, isUpdated } = adMob;
  const known = region !== 'EEA' ? 'NOT_REQUIRED' : stored ? 'OBTAINED' : 'REQUIRED';
  const status = isUpdated || stored ? known : 'UNKNOWN';
  return {
    status,
    // True after a refusal too.
    canRequestAds: status === 'OBTAINED' || status === 'NOT_REQUIRED',
    privacyOptionsRequirementStatus: status === 'UNKNOWN' ? status : region === 'other' ? 'NOT_REQUIRED' : 'REQUIRED',
    isConsentFormAvailable: status !== 'UNKNOWN' && region !== 'other',
  };
}

async function showForm(name) {
  adMob.calls.push(name);
  adMob.stored = await adMob.answer;
  return consentInfo();
}

const nativeModule = methods =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async () => {
        if (!adMob.failing.includes(name)) return method();
        throw Object.assign(new Error(`${name} failed`), { code: ERRORS[name] });
      },
    ]),
  );
const storedIn = region => (adMob.region === region && adMob.stored) || null;

const OTHER_FORMATS = [
  'AppOpen',
  'IconAd',
  'Interstitial',
  'Native',
  'PictureInPicture',
  'Pool',
  'Rewarded',
  'RewardedInterstitial',
  'SwipeableInterstitialAd',
];

const nativeModules = {
  RNGoogleMobileAdsConsentModule: nativeModule({
    requestInfoUpdate() {
      adMob.isUpdated = true;
      return consentInfo();
    },
    loadAndShowConsentFormIfRequired: () =>
      consentInfo().status === 'REQUIRED' ? showForm('consent form') : consentInfo(),
    showPrivacyOptionsForm: () => showForm('privacy options'),
    getConsentInfo: consentInfo,
    getGdprApplies: () => adMob.region === 'EEA',
    getPurposeConsents: () => storedIn('EEA') && (adMob.stored === 'consent' ? '1' : '0').repeat(11),
    getTCString: () => storedIn('EEA'),
    getGppString: () => storedIn('US'),
  }),
  RNGoogleMobileAdsModule: {
    getConstants: () => ({}),
    ...nativeModule({
      initialize() {
        adMob.calls.push('start');
        return [];
      },
    }),
  },
  // The package looks these up as it loads.
  RNAppModule: { eventsNotifyReady() {}, eventsAddListener() {}, addListener() {}, removeListeners() {} },
  ...Object.fromEntries(OTHER_FORMATS.map(format => [`RNGoogleMobileAds${format}Module`, {}])),
};

/** Like the native view, it asks for a banner when it is mounted and when its unit, size or request changes. */
function BannerView(props) {
  const { unitId, sizeConfig, request, onNativeEvent } = props;
  const ask = useEffectEvent(() => {
    const { inventory } = adMob;
    adMob.calls.push('banner');
    if (inventory === 'crash') throw new Error('The banner view crashed');
    if (inventory === 'silence') return;
    onNativeEvent({
      nativeEvent:
        inventory === 'fill'
          ? { type: 'onAdLoaded', width: sizeConfig.width, height: sizeConfig.maxHeight }
          : { type: 'onAdFailedToLoad', code: inventory, message: 'No ad to show.' },
    });
  });
  useEffect(() => ask(), [unitId, sizeConfig, request]);
  return createElement('RNGoogleMobileAdsBannerView', { ...props, testID: 'AdMob banner' });
}

beforeEach(() => {
  Object.assign(adMob, { region: 'other', answer: 'consent', stored: null, isUpdated: false });
  Object.assign(adMob, { failing: [], inventory: 'no-fill', calls: [] });
});

module.exports = { adMob, nativeModules, bannerView: { __esModule: true, default: BannerView } };
