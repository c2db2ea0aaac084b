import { useState } from 'react';
import { apiError } from '../../utils/api/http';
import { useSaveAdMutation } from '../../utils/api/saveAd';
import type { FieldErrors } from '../../utils/rules/fields';
import { type Draft, draftChanged, draftPublished } from '../../utils/state/drafts';
import { useAppDispatch, useAppSelector } from '../../utils/state/store';
import { adBody, sectionErrors } from './adForm';
import type { StepProps } from './steps/stepProps';
import { STEPS } from './steps/steps';

export interface Wizard extends StepProps {
  step: number;
  /** A refusal that belongs to no field. */
  failure: string | null;
  isPublishing: boolean;
  isUploading: boolean;
  goTo: (step: number) => void;
  publish: () => Promise<void>;
}

const PHOTO_MISSING = { photos: 'A photo has not been uploaded. Retry it or remove it' };

/** The wizard's state is the stored draft, which is `start` until something changes. */
export function useWizard(start: Draft, onPublished: () => void): Wizard {
  const dispatch = useAppDispatch();
  const stored: Draft | undefined = useAppSelector(state => state.drafts.byId[start.id]);
  const [published, setPublished] = useState<Draft | null>(null);
  const draft = published ?? stored ?? start;
  const { form } = draft;
  const isUploading = useAppSelector(state => form.photos.some(photo => photo.key in state.drafts.uploads));
  const [saveAd, { isLoading }] = useSaveAdMutation();
  const [step, setStep] = useState(draft.step);
  // Errors show once the seller tries to move on, and from then on follow each change.
  const [showsErrors, setShowsErrors] = useState(false);
  const [refusal, setRefusal] = useState<{ fields: FieldErrors; failure: string | null } | null>(null);

  function errorsOf(index: number): FieldErrors {
    const { section } = STEPS[index];
    const lacksPhoto = section === 'content' && !isUploading && form.photos.some(photo => !photo.uploaded);
    return { ...(lacksPhoto && PHOTO_MISSING), ...(section && sectionErrors(section, form)) };
  }

  /** Stops at the first step on the way that has an error. Returns whether it got there. */
  function goTo(target: number): boolean {
    const blocking = STEPS.findIndex((_, index) => index < target && Object.keys(errorsOf(index)).length > 0);
    const reached = blocking < 0 ? target : blocking;
    setShowsErrors(blocking >= 0);
    setStep(reached);
    if (stored) dispatch(draftChanged({ start, savedAt: Date.now(), step: reached }));
    return blocking < 0;
  }

  async function publish(): Promise<void> {
    if (!goTo(STEPS.length - 1)) return;
    setRefusal(null);
    const { error } = await saveAd({ draftId: draft.id, adId: draft.adId, body: adBody(form) });
    if (!error) {
      // Keeps the preview on screen while the wizard slides away.
      setPublished(draft);
      dispatch(draftPublished(draft));
      return onPublished();
    }
    const { status, message, fields } = apiError(error);
    const refusedStep = STEPS.findIndex(each => each.fields.some(name => name in fields));
    // Being offline and being signed out each have a notice of their own.
    setRefusal({ fields, failure: refusedStep < 0 && status !== 0 && status !== 401 ? message : null });
    if (refusedStep >= 0) setStep(refusedStep);
  }

  return {
    draftId: draft.id,
    form,
    step,
    errors: { ...refusal?.fields, ...(showsErrors && errorsOf(step)) },
    failure: refusal?.failure ?? null,
    isPublishing: isLoading,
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
