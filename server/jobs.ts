import { refreshCatalogue } from './commands/refreshCatalogue';
import { answerMembers } from './demo/answerMembers';
import { keepSamplesFresh } from './demo/refreshSamples';
import { expiryMail } from './features/ads/expiryMail';
import { endOffersBetween } from './features/blocks/endOffersBetween';
import { erasePictures, trimPictures } from './features/catalogue/pictures/kept';
import { requestMail } from './features/catalogue/requestMail';
import { messageMail, messageMailTimer } from './features/conversations/messageMail';
import { clearRejectedGame, rejectionMail } from './features/curation/clearRejectedGame';
import { closeRequests } from './features/curation/closeRequests';
import { correctPlatform } from './features/curation/correctPlatform';
import { followJoinedGame } from './features/curation/followJoinedGame';
import { followSplitGame } from './features/curation/followSplitGame';
import { followDeals } from './features/handovers/followDeals';
import { addressCodeMail, eraseFormerMail, formerAddressMail } from './features/members/addressMail';
import { clearExpiredSignIns } from './features/members/clearExpiredSignIns';
import { signInMail } from './features/members/signInMail';
import { forgetOldSuspensions } from './features/members/suspension';
import { enforceBar } from './features/moderation/takedowns/games';
import { enforceSuspension, liftSuspension, suspendOtherAccounts } from './features/moderation/takedowns/members';
import { takedownMail } from './features/moderation/takedowns/takedownMail';
import { queueWarnings, warningMail } from './features/moderation/takedowns/warnPartners';
import { clearOldNews } from './features/notifications/keeping';
import { sendPush } from './features/notifications/push';
import { declineOffers, withdrawOffers } from './features/offers/endOffers';
import { offerMail, writtenOfferMail } from './features/offers/offerMail';
import { tellConversations } from './features/offers/tellOfAd';
import { erasePhotoFiles } from './features/photos/files';
import { clearUnattachedPhotos } from './features/photos/store';
import { eraseMember } from './features/privacy/deleteAccount';
import { forgetDeletedMembers } from './features/privacy/keptForOthers';
import { eraseFragments, eraseTraces } from './features/privacy/traces';
import { closeMemberCases, tellReporters } from './features/reports/closeCases';
import { eraseEvidence } from './features/reports/erase';
import { outcomeMail, receiptMail } from './features/reports/reportMail';
import { noRoomMail } from './features/selling/copyLimit';
import { expireAds } from './features/selling/expireAds';
import { moveAdsToPlace } from './features/selling/followSeller';
import { clearHiddenAds } from './features/selling/hiding';
import { renewAds } from './features/selling/renewAds';
import { alertMail, digestMail } from './features/wishlist/alertMail';
import { matchAd } from './features/wishlist/matchAd';
import { clearOldActivity } from './infra/http/RecentActivity';
import type { Job } from './infra/jobs/job';
import { clearStaleUploads } from './infra/storage/spool';
import type { Settings } from './settings';

/** Every kind of job that a server's worker runs. */
export const JOBS: Job<unknown>[] = [
  signInMail,
  addressCodeMail,
  formerAddressMail,
  eraseFormerMail,
  clearExpiredSignIns,
  clearOldActivity,
  clearOldNews,
  sendPush,
  tellConversations,
  erasePhotoFiles,
  clearUnattachedPhotos,
  clearStaleUploads,
  requestMail,
  expireAds,
  expiryMail,
  takedownMail,
  enforceSuspension,
  suspendOtherAccounts,
  queueWarnings,
  warningMail,
  enforceBar,
  liftSuspension,
  forgetOldSuspensions,
  clearHiddenAds,
  noRoomMail,
  renewAds,
  moveAdsToPlace,
  offerMail,
  writtenOfferMail,
  declineOffers,
  withdrawOffers,
  endOffersBetween,
  followDeals,
  messageMail,
  messageMailTimer,
  followJoinedGame,
  followSplitGame,
  erasePictures,
  trimPictures,
  refreshCatalogue,
  closeRequests,
  correctPlatform,
  clearRejectedGame,
  rejectionMail,
  matchAd,
  alertMail,
  digestMail,
  receiptMail,
  outcomeMail,
  tellReporters,
  closeMemberCases,
  eraseEvidence,
  eraseMember,
  forgetDeletedMembers,
  eraseTraces,
  eraseFragments,
];

export function jobsFor({ demo }: Settings): Job<unknown>[] {
  return demo ? [...JOBS, keepSamplesFresh, answerMembers] : JOBS;
}
