import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { differences, type Part } from '#src/utils/drafts/draftMerge';
import { draftDiscarded, type AdForm, type Draft } from '#src/utils/drafts/drafts';
import { DESCRIBE_PART } from '#src/utils/drafts/partWording';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import type { Translator } from '#src/utils/text/translator';

/** Each part in which the draft differs from its ad, as in "Price: 12 €". Empty if there is none. */
export function changesText(t: Translator, parts: Part[], form: AdForm): string {
  return parts
    .map(part => `${t(`wizardPage.part.${part}`)}: ${DESCRIBE_PART[part](form, t) || t('wizardPage.none')}`)
    .join('\n');
}

/** Says what an edit holds, so that no earlier change goes live unnoticed. */
export function UnsavedChanges({ draftId, ad }: { draftId: string; ad: Ad }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const draft: Draft | undefined = useAppSelector(state => state.drafts.byId[draftId]);
  const changes = draft && changesText(t, differences(draft, ad).mine, draft.form);
  if (!changes) return null;
  return (
    <Stack>
      <Notice icon="edit-2">{`${t('wizardPage.unsavedChanges')}\n${changes}`}</Notice>
      <Button look="quiet" label={t('wizardPage.discardChanges')} onPress={() => dispatch(draftDiscarded(draftId))} />
    </Stack>
  );
}
