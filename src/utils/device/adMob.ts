import { Platform } from 'react-native';
import { AdsConsent, AdsConsentPrivacyOptionsRequirementStatus, MobileAds } from 'react-native-google-mobile-ads';
import config from '../../../app.json';

export interface AdConsent {
  /** The member's choices as AdMob reads them, or null while no banner may be asked for. */
  choices: string | null;
  needsPrivacyOptions: boolean;
}

/** An empty setting turns AdMob off on that platform. */
export function bannerUnitId(): string {
  return Platform.OS === 'ios' ? config.bannerUnitIds.ios : config.bannerUnitIds.android;
}

/** Shows Google's consent form where it is due, and starts AdMob if the answer allows it. */
export async function gatherAdConsent(): Promise<AdConsent> {
  // If Google cannot be reached, the answer from an earlier launch still holds.
  await AdsConsent.gatherConsent().catch(() => {});
  return applyConsent();
}

/** Rejects if the form cannot be shown. */
export async function changeAdConsent(): Promise<AdConsent> {
  await AdsConsent.showPrivacyOptionsForm();
  return applyConsent();
}

/** Whatever fails here counts as a refusal. */
async function applyConsent(): Promise<AdConsent> {
  const info = await AdsConsent.getConsentInfo().catch(() => null);
  return {
    choices: info?.canRequestAds ? await startUnlessRefused().catch(() => null) : null,
    needsPrivacyOptions: info?.privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}

async function startUnlessRefused(): Promise<string | null> {
  if (await hasRefused()) return null;
  await MobileAds().initialize();
  return JSON.stringify(await Promise.all([AdsConsent.getTCString(), AdsConsent.getGppString()]));
}

/** `canRequestAds` only says that the form was answered. The first purpose is the use of the device's storage. */
async function hasRefused(): Promise<boolean> {
  if (!(await AdsConsent.getGdprApplies())) return false;
  // Its type says string, but iOS gives null when nothing is stored.
  const purposes: string | null = await AdsConsent.getPurposeConsents();
  return !purposes?.startsWith('1');
}
