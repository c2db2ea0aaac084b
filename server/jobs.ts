import { answerMembers } from './demo/answerMembers';
import { keepSamplesFresh } from './demo/refreshSamples';
import { expireAds } from './features/ads/expireAds';
import { expiryMail } from './features/ads/expiryMail';
import { clearHiddenAds } from './features/ads/hiding';
import { requestMail } from './features/catalogue/requestMail';
import { endOffersBetween } from './features/deals/blocks/endOffersBetween';
import { declineOffers } from './features/deals/declineOffers';
import { moveAdsToPlace } from './features/deals/followSeller';
import { messageMail, messageMailTimer } from './features/deals/messages/messageMail';
import { offerMail, writtenOfferMail } from './features/deals/offerMail';
import { renewAds } from './features/deals/renewAds';
import { withdrawOffers } from './features/deals/withdrawOffers';
import { clearExpiredSignIns } from './features/members/clearExpiredSignIns';
import { signInMail } from './features/members/signInMail';
import { clearRejectedGame } from './features/moderation/games/clearRejectedGame';
import { closeRequests } from './features/moderation/games/closeRequests';
import { forgetOldSuspensions } from './features/members/suspension';
import { followJoinedGame } from './features/moderation/joinGames';
import { takedownMail } from './features/moderation/takedowns/takedownMail';
import { enforceSuspension, liftSuspension } from './features/moderation/takedowns/members';
import { erasePhotoFiles } from './features/photos/files';
import { clearUnattachedPhotos } from './features/photos/store';
import { eraseMember } from './features/privacy/deleteAccount';
import { eraseFragments, eraseTraces } from './features/privacy/traces';
import { closeMemberCases, tellReporters } from './features/reports/closeCases';
import { eraseEvidence } from './features/reports/erase';
import { outcomeMail, receiptMail } from './features/reports/reportMail';
import { alertMail, digestMail } from './features/wishlist/alertMail';
import { matchAd } from './features/wishlist/matchAd';
import { clearOldActivity } from './infra/http/RecentActivity';
import type { Job } from './infra/jobs/job';
import { clearStaleUploads } from './infra/storage/spool';
import type { Settings } from './settings';

/** Every kind of job that a server's worker runs. */
export const JOBS: Job<unknown>[] = [
  signInMail,
  clearExpiredSignIns,
  clearOldActivity,
  erasePhotoFiles,
  clearUnattachedPhotos,
  clearStaleUploads,
  requestMail,
  expireAds,
  expiryMail,
  takedownMail,
  enforceSuspension,
  liftSuspension,
  forgetOldSuspensions,
  clearHiddenAds,
  renewAds,
  moveAdsToPlace,
  offerMail,
  writtenOfferMail,
  declineOffers,
  withdrawOffers,
  endOffersBetween,
  messageMail,
  messageMailTimer,
  followJoinedGame,
  closeRequests,
  clearRejectedGame,
  matchAd,
  alertMail,
  digestMail,
  receiptMail,
  outcomeMail,
  tellReporters,
  closeMemberCases,
  eraseEvidence,
  eraseMember,
  eraseTraces,
  eraseFragments,
];

export function jobsFor({ demo }: Settings): Job<unknown>[] {
  return demo ? [...JOBS, keepSamplesFresh, answerMembers] : JOBS;
}
