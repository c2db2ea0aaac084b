import { useState } from 'react';
import type { FormProps } from '#src/components/adForm/formProps';
import { apiError } from '#src/utils/api/http';
import { useSaveAdMutation } from '#src/utils/api/saveAd';
import { toast, toastError } from '#src/utils/device/toast';
import { isUploadingFor, sectionErrors } from '#src/utils/drafts/adForm';
import { draftChanged, type Draft } from '#src/utils/drafts/drafts';
import { useRevealErrors } from '#src/utils/hooks/revealErrors';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { FieldErrors } from '#src/utils/rules/core/fields';
import { useAppDispatch, useAppSelector, useIsOffline } from '#src/utils/state/store';
import { reservedErrors } from './itemChange';
import { STEPS } from './steps/steps';

export interface Wizard extends FormProps {
  step: number;
  /** A refusal that belongs to no field. */
  failure: string | null;
  /** Nothing can be changed meanwhile. */
  isPublishing: boolean;
  isDone: boolean;
  isUploading: boolean;
  /** How many offers the save would decline, while it waits for the seller's word. */
  offersAtStake: number;
  keepOffers: () => void;
  goTo: (step: number) => void;
  publish: (consent?: { declinesOffers: boolean }) => Promise<void>;
}

/** The wizard's state is the stored draft, which is `start` until something changes. */
export function useWizard(start: Draft, ad?: Ad): Wizard {
  const t = useT();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const revealErrors = useRevealErrors();
  const dispatch = useAppDispatch();
  const stored: Draft | undefined = useAppSelector(state => state.drafts.byId[start.id]);
  // Shared by the draft's id, so a wizard that is opened again during a slow save is locked too.
  const [saveAd, { isLoading, data: answer }] = useSaveAdMutation({ fixedCacheKey: start.id });
  // Outlives the stored draft, which keeps the preview on screen while the wizard slides away.
  const [saving, setSaving] = useState<Draft | null>(null);
  if (isLoading && stored && stored !== saving) setSaving(stored);
  const draft = stored ?? saving ?? start;
  const isDone = saving !== null && answer?.outcome === 'saved';
  const isPublishing = isLoading || isDone;
  const { form } = draft;
  const isUploading = useAppSelector(state => isUploadingFor(form, state.drafts.uploads));
  const [offersAtStake, setOffersAtStake] = useState(0);
  const [step, setStep] = useState(draft.step);
  // Errors show once the seller tries to move on, and from then on follow each change.
  const [showsErrors, setShowsErrors] = useState(false);
  const [refusal, setRefusal] = useState<{ fields: FieldErrors; failure: string | null } | null>(null);

  function errorsOf(index: number): FieldErrors {
    const { section } = STEPS[index];
    if (!section) return {};
    return { ...(ad && reservedErrors(t, ad, form, section)), ...sectionErrors(t, section, form, isUploading) };
  }

  /** The preview can be reached before an upload fails or another device's changes are merged in. */
  function firstError(): string | null {
    return STEPS.flatMap((_, index) => Object.values(errorsOf(index)))[0] ?? null;
  }

  /** Stops at the first step on the way that has an error. Returns whether it got there. */
  function goTo(target: number): boolean {
    const blocking = STEPS.findIndex((_, index) => index < target && Object.keys(errorsOf(index)).length > 0);
    const reached = blocking < 0 ? target : blocking;
    setShowsErrors(blocking >= 0);
    if (blocking >= 0) revealErrors();
    setStep(reached);
    if (stored) dispatch(draftChanged({ start, savedAt: Date.now(), step: reached }));
    return blocking < 0;
  }

  async function publish({ declinesOffers = false } = {}): Promise<void> {
    if (isPublishing || !goTo(STEPS.length - 1)) return;
    setRefusal(null);
    dispatch(draftChanged({ start, savedAt: Date.now(), step: STEPS.length - 1 }));
    const { data, error } = await saveAd({ draft, declinesOffers });
    // Of a draft that was discarded meanwhile, `followDrafts` tells.
    if (dispatch((_dispatch, getState) => draft.id in getState().drafts.dropped)) return;
    if (data?.outcome === 'saved') return toast(draft.adId ? t('wizardPage.saved') : t('adForm.live', { count: 1 }));
    // Being signed out has a screen of its own.
    if (apiError(error).status === 401) return;
    if (!navigation.isFocused()) return toastError(t('adForm.needsAnotherLook'));
    if (data?.outcome === 'wouldDecline') setOffersAtStake(data.offers);
    if (!error) return;
    const { status, message, fields } = apiError(error);
    const refusedStep = STEPS.findIndex(each => each.fields.some(name => name in fields));
    const failure = refusedStep >= 0 ? null : status === 0 ? t('adForm.noAnswer') : message;
    setRefusal({ fields, failure });
    if (refusedStep >= 0) setStep(refusedStep);
    revealErrors();
  }

  return {
    draftId: draft.id,
    form,
    step,
    errors: { ...refusal?.fields, ...(showsErrors && errorsOf(step)) },
    // Being offline has a notice of its own.
    failure: (isOffline ? null : refusal?.failure) ?? (step === STEPS.length - 1 ? firstError() : null),
    isPublishing,
    isDone,
    offersAtStake,
    keepOffers: () => setOffersAtStake(0),
    isUploading,
    goTo,
    publish,
    onChange(changes) {
      setRefusal(null);
      dispatch((_dispatch, getState) => {
        const latest = (getState().drafts.byId[start.id] ?? start).form;
        dispatch(
          draftChanged({
            start,
            savedAt: Date.now(),
            step,
            form: typeof changes === 'function' ? changes(latest) : changes,
          }),
        );
      });
    },
  };
}
