import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Spinner } from '#src/components/ui/Spinner';
import { useFindPublished } from '#src/utils/api/saveAd';
import { toast, toastError } from '#src/utils/device/toast';
import { isUploadingFor } from '#src/utils/drafts/adForm';
import { isUnanswered, type Draft } from '#src/utils/drafts/drafts';
import { progressText } from '#src/utils/drafts/shelves';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { useStepBack } from '#src/utils/navigation/useStepBack';
import type { User } from '#src/utils/rules/member/accountViews';
import { useAppDispatch, useAppSelector, useIsOffline } from '#src/utils/state/store';
import type { Translator } from '#src/utils/text/translator';
import { PickStep } from './PickStep';
import { ProgressBar } from './ProgressBar';
import { publishShelf, type Tally } from './publishShelf';
import { RowsStep } from './RowsStep';
import { hasAny, rowErrors } from './shelfForm';
import { TermsStep } from './TermsStep';
import { useShelf } from './useShelf';

/** `mend` is the list of rows, opened at the first that has an error. */
type Step = 'pick' | 'rows' | 'mend' | 'terms';

function announce(t: Translator, { published, refused, setAside, error }: Tally, isInView: boolean): void {
  if (setAside > 0) toastError(t('sellSeveralPage.setAside'));
  else if (!isInView && (error || refused > 0)) toastError(t('adForm.needsAnotherLook'));
  else if (published > 0) toast(t('adForm.live', { count: published }));
}

export function ShelfSteps({ shelfId, user }: { shelfId: string; user: User }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const shelf = useShelf(shelfId, user);
  const { rows } = shelf;
  const progress = useAppSelector(state => state.drafts.publishing[shelfId]);
  const uploads = useAppSelector(state => state.drafts.uploads);
  const hasBegun = rows.some(({ sent, shelf: place }) => sent.length > 0 || place?.refusal);
  // One game without a price has just been handed over by the wizard, and more are to follow.
  const isPicking = rows.length <= 1 && !rows[0]?.form.price && !rows[0]?.shelf?.pasted;
  const [step, setStep] = useState<Step>(hasBegun ? 'mend' : isPicking ? 'pick' : 'rows');
  const [failure, setFailure] = useState<string | null>(null);
  const [hasSent, setHasSent] = useState(false);
  if (hasBegun && !hasSent) setHasSent(true);
  // Publishing empties the shelf, and so does learning that its last row did get through.
  const isDone = hasSent && step !== 'pick' && rows.length === 0 && !shelf.undoable && !progress;

  function goTo(target: Step): void {
    shelf.forgetUndo();
    setFailure(null);
    setStep(target);
  }
  useStepBack(step === 'pick' || progress || isDone ? null : () => goTo(step === 'terms' ? 'rows' : 'pick'));
  useFindPublished(isOffline || progress ? [] : rows.filter(isUnanswered));
  useEffect(() => {
    if (isDone && isFocused) showTab(navigation, { screen: 'MyAds', params: { tab: 'active' } });
  }, [isDone, isFocused, navigation]);

  const isInvalid = ({ form }: Draft): boolean => hasAny(rowErrors(t, form, isUploadingFor(form, uploads)));

  async function publish(): Promise<void> {
    // An upload may have failed since the rows were checked.
    if (rows.some(isInvalid)) return goTo('mend');
    setFailure(null);
    setHasSent(true);
    const tally = await dispatch(publishShelf(shelfId, user.id));
    // Being signed out has a screen of its own.
    if (!tally || tally.error?.status === 401) return;
    announce(t, tally, navigation.isFocused());
    if (tally.error) setFailure(tally.error.status === 0 ? t('adForm.noAnswer') : tally.error.message);
    else if (tally.refused > 0) goTo('mend');
  }

  if (progress)
    return (
      <EmptyState icon="upload-cloud" message={progressText(t, progress)}>
        <ProgressBar {...progress} />
      </EmptyState>
    );
  if (isDone) return <Spinner />;
  if (step === 'pick') return <PickStep shelf={shelf} ownerId={user.id} onNext={() => goTo('rows')} />;
  if (step === 'terms' && rows.length > 0)
    return (
      <TermsStep
        shelf={shelf}
        failure={failure}
        isUploading={rows.some(({ form }) => isUploadingFor(form, uploads))}
        onBack={() => goTo('rows')}
        onPublish={() => void publish()}
      />
    );
  return (
    <RowsStep
      key={step}
      ownerId={user.id}
      shelf={shelf}
      startsAtError={step === 'mend'}
      isInvalid={isInvalid}
      onAddMore={() => goTo('pick')}
      onNext={() => goTo('terms')}
    />
  );
}
