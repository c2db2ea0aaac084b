import { useEffect, type ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { EmptyState, ErrorState } from '#src/components/ui/EmptyState';
import { Spinner } from '#src/components/ui/Spinner';
import { useAdQuery } from '#src/utils/api/ads';
import { useCurrentGames } from '#src/utils/api/currentGames';
import { isGone } from '#src/utils/api/http';
import { formOfAd } from '#src/utils/drafts/adForm';
import { differences, isBehind, rebased } from '#src/utils/drafts/draftMerge';
import { draftAmended, draftDiscarded, isLeftover, startingDraft, type Draft } from '#src/utils/drafts/drafts';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { isOpen } from '#src/utils/rules/ad/adStates';
import type { User } from '#src/utils/rules/member/accountViews';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { CatchUp } from './CatchUp';
import { Wizard } from './Wizard';

/** The wizard for an ad that exists, once the draft and the ad agree on where they stand. */
export function EditAd({ user, adId, draftId }: { user: User; adId: string; draftId: string }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { currentData: ad, error, isFetching, refetch } = useAdQuery({ id: adId }, { refetchOnMountOrArgChange: true });
  const draft: Draft | undefined = useAppSelector(state => state.drafts.byId[draftId]);
  const isCheckingGames = useCurrentGames(draft, ad);
  const isOutdated = ad?.own && draft && isBehind(draft, ad);
  const needsChoice = isOutdated && (isLeftover(draft) || differences(draft, ad).theirs.length > 0);
  const wasPublished = draft && isLeftover(draft);

  // A newer version that holds nothing but this draft's own changes is not worth a question.
  useEffect(() => {
    if (isOutdated && !needsChoice) dispatch(draftAmended(rebased(draft, ad)));
  }, [isOutdated, needsChoice, draft, ad, dispatch]);

  function discard(): void {
    dispatch(draftDiscarded(draftId));
    if (wasPublished) navigation.popTo('Ad', { id: adId });
  }

  const status = isGone(error) ? 'deleted' : ad?.own && ad.status;
  if (status && !isOpen(status)) {
    const leave = (): void => {
      dispatch(draftDiscarded(draftId));
      showTab(navigation, { screen: 'MyAds' });
    };

    return (
      <EmptyState
        icon="lock"
        message={t(wasPublished ? `wizardPage.publishedAndClosed.${status}` : `invalid.notEditable.${status}`)}
      >
        <Button look="secondary" label={draft ? t('wizardPage.discardDraft') : t('screen.MyAds')} onPress={leave} />
      </EmptyState>
    );
  }
  if (needsChoice && isCheckingGames) return <Spinner />;
  if (needsChoice) return <CatchUp key={ad.updatedAt} draft={draft} ad={ad} onDiscard={discard} />;
  if (ad?.own) {
    const form = formOfAd(ad);
    const base = { form, version: ad.updatedAt };
    return <Wizard ad={ad} start={startingDraft({ id: draftId, ownerId: user.id, adId, form, base })} />;
  }
  if (isFetching) return <Spinner />;
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <EmptyState icon="lock" message={t('wizardPage.onlySeller')} />
  );
}
