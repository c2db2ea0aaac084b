import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { BottomBar, FormScroll, Row, Stack } from '../../components/Layout';
import { OptionList } from '../../components/Option';
import { Heading, Text } from '../../components/Text';
import type { Ad } from '../../utils/rules/views';
import { formOfAd } from '../../utils/state/adForm';
import { differences, type Part, rebased } from '../../utils/state/draftMerge';
import { type Draft, draftAmended, isLeftover } from '../../utils/state/drafts';
import { useAppDispatch } from '../../utils/state/store';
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
