import { useState, type ReactNode } from 'react';
import { Field } from '#src/components/form/Field';
import { OptionList } from '#src/components/form/Option';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { BottomBar, FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { formOfAd } from '#src/utils/drafts/adForm';
import { differences, rebased, type Part } from '#src/utils/drafts/draftMerge';
import { draftAmended, isLeftover, type Draft } from '#src/utils/drafts/drafts';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { useAppDispatch } from '#src/utils/state/store';
import { DESCRIBE_PART } from '#src/utils/drafts/partWording';

/** Shows how a draft and its ad have drifted apart, and lets the seller carry the draft over or drop it. */
export function CatchUp({ draft, ad, onDiscard }: { draft: Draft; ad: Ad; onDiscard: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [insisted, setInsisted] = useState<Part[]>([]);
  const { mine, theirs, contested } = differences(draft, ad);
  const agreed = (parts: Part[]): Part[] => parts.filter(part => !contested.includes(part));
  const names = (parts: Part[]): string => parts.map(part => t(`wizardPage.part.${part}`)).join(', ');
  const published = t(ad.status === 'paused' ? 'wizardPage.publishedAndPaused' : 'wizardPage.published');
  const changed = draft.base ? t('wizardPage.changedSince') : t('wizardPage.differs');

  if (isLeftover(draft) && mine.length === 0) {
    return (
      <EmptyState icon="check-circle" message={published}>
        <Button label={t('wizardPage.viewAd')} onPress={onDiscard} />
      </EmptyState>
    );
  }
  return (
    <>
      <FormScroll>
        <Stack gap="s">
          <Heading aria-live="polite">{isLeftover(draft) ? published : changed}</Heading>
          {agreed(theirs).length > 0 && <Text>{t('wizardPage.keptFromAd', { parts: names(agreed(theirs)) })}</Text>}
          {agreed(mine).length > 0 && <Text>{t('wizardPage.carriedOver', { parts: names(agreed(mine)) })}</Text>}
          <Text tone="muted">{t('wizardPage.staysUntilSaved')}</Text>
        </Stack>
        {contested.map(part => {
          const name = t(`wizardPage.part.${part}`);
          return (
            <Field key={part} label={name}>
              <OptionList
                label={name}
                options={['ad', 'draft']}
                wordingOf={side => ({
                  label: t(`wizardPage.asIn.${side}`),
                  hint: DESCRIBE_PART[part](side === 'ad' ? formOfAd(ad) : draft.form, t) || t('wizardPage.none'),
                })}
                value={insisted.includes(part) ? 'draft' : 'ad'}
                onChange={side =>
                  setInsisted([...insisted.filter(other => other !== part), ...(side === 'draft' ? [part] : [])])
                }
              />
            </Field>
          );
        })}
      </FormScroll>
      <BottomBar>
        <Row wrap>
          <Button grow look="secondary" label={t('wizardPage.discardDraft')} onPress={onDiscard} />
          <Button grow label={t('ui.continue')} onPress={() => dispatch(draftAmended(rebased(draft, ad, insisted)))} />
        </Row>
      </BottomBar>
    </>
  );
}
