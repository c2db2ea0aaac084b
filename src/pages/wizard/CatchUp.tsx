import { type ReactNode, useState } from 'react';
import { Field } from '#src/components/form/Field';
import { OptionList } from '#src/components/form/Option';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { BottomBar, FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { formOfAd } from '#src/utils/drafts/adForm';
import { differences, type Part, rebased } from '#src/utils/drafts/draftMerge';
import { type Draft, draftAmended, isLeftover } from '#src/utils/drafts/drafts';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { useAppDispatch } from '#src/utils/state/store';
import { PART_WORDING } from './partWording';

const names = (parts: Part[]): string => parts.map(part => PART_WORDING[part].name.toLowerCase()).join(', ');

/** Shows how a draft and its ad have drifted apart, and lets the seller carry the draft over or drop it. */
export function CatchUp({ draft, ad, onDiscard }: { draft: Draft; ad: Ad; onDiscard: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const [insisted, setInsisted] = useState<Part[]>([]);
  const { mine, theirs, contested } = differences(draft, ad);
  const agreed = (parts: Part[]): Part[] => parts.filter(part => !contested.includes(part));
  const published = `This draft is already published${ad.status === 'paused' ? ', and its ad is paused' : ''}`;
  const changed = draft.base ? 'This ad has changed since you began to edit it' : 'This ad differs from your draft';

  if (isLeftover(draft) && mine.length === 0) {
    return (
      <EmptyState icon="check-circle" message={published}>
        <Button label="View ad" onPress={onDiscard} />
      </EmptyState>
    );
  }
  return (
    <>
      <FormScroll>
        <Stack gap="s">
          <Heading aria-live="polite">{isLeftover(draft) ? published : changed}</Heading>
          {agreed(theirs).length > 0 && <Text>{`Kept from the ad: ${names(agreed(theirs))}.`}</Text>}
          {agreed(mine).length > 0 && <Text>{`Carried over from your draft: ${names(agreed(mine))}.`}</Text>}
          <Text tone="muted">The ad stays as it is until you save.</Text>
        </Stack>
        {contested.map(part => {
          const { name, describe } = PART_WORDING[part];
          return (
            <Field key={part} label={name}>
              <OptionList
                label={name}
                options={{
                  ad: { label: 'As on the ad', hint: describe(formOfAd(ad)) || 'None' },
                  draft: { label: 'As in your draft', hint: describe(draft.form) || 'None' },
                }}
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
          <Button grow look="secondary" label="Discard draft" onPress={onDiscard} />
          <Button grow label="Continue" onPress={() => dispatch(draftAmended(rebased(draft, ad, insisted)))} />
        </Row>
      </BottomBar>
    </>
  );
}
