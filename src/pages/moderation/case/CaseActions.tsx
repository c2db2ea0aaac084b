import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { BottomBar, Row } from '#src/components/ui/Layout';
import {
  dismissing,
  hiding,
  reinstating,
  removingRating,
  restoring,
  restoringRating,
  suspending,
  upholding,
  type Ruling,
} from '#src/pages/moderation/rulings';
import { useRulingSheet } from '#src/pages/moderation/useRulingSheet';
import { useCasesInfiniteQuery } from '#src/utils/api/moderation';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { canChangeAd } from '#src/utils/rules/ad/adStates';
import type { Case } from '#src/utils/rules/moderation/moderationViews';
import type { Translator } from '#src/utils/text/translator';
import { useIsWide } from '#src/utils/theme/useTheme';

/** While the case is open, each of these decides it. Afterwards they act on the ad or the member alone. */
function rulingsFor(
  t: Translator,
  { id, status, adId, adStatus, isAdHiddenWithSeller, ratingId, isRatingRemoved, memberId, memberName, member }: Case,
): Ruling[] {
  const caseId = status === 'open' ? id : undefined;
  const named = { id: memberId, name: memberName };
  const rulings: Ruling[] = [];
  if (adId && adStatus) {
    if (canChangeAd(adStatus, 'hide') || (adStatus === 'hidden' && isAdHiddenWithSeller))
      rulings.push(hiding(t, adId, memberName, caseId));
    else if (caseId) rulings.push(upholding(t, caseId));
    else if (adStatus === 'hidden') rulings.push(restoring(t, adId, memberName));
  }
  if (ratingId && isRatingRemoved !== null) {
    const rating = { id: ratingId, name: memberName };
    rulings.push(isRatingRemoved ? restoringRating(t, rating) : removingRating(t, rating, caseId));
  }
  if (!member.isForgotten)
    rulings.push(member.isSuspended && !caseId ? reinstating(t, named) : suspending(t, named, caseId));
  if (caseId) rulings.push(dismissing(t, caseId, memberName));
  return rulings;
}

export function CaseActions({ item }: { item: Case }): ReactNode {
  const t = useT();
  const isWide = useIsWide();
  const { ask, sheet } = useRulingSheet();
  const isOpen = item.status === 'open';
  return (
    <>
      <BottomBar width="page">
        <Row wrap style={isWide && styles.wide}>
          {rulingsFor(t, item).map((ruling, index) => (
            <Button
              key={ruling.label}
              grow={!isWide}
              look={isOpen && index === 0 ? 'danger' : 'secondary'}
              label={ruling.label}
              onPress={() => ask(ruling)}
            />
          ))}
          {!isOpen && <NextButton after={item.id} grow={!isWide} />}
        </Row>
      </BottomBar>
      {sheet}
    </>
  );
}

/** Leads to the most reported open case, in this one's place, so that Back is always the queue. */
function NextButton({ after, grow }: { after: string; grow: boolean }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { currentData, isLoading } = useCasesInfiniteQuery('open');
  const next = currentData?.pages[0].items.find(({ id }) => id !== after);
  return (
    <Button
      grow={grow}
      label={next || isLoading ? t('ui.next') : t('ui.done')}
      busy={isLoading}
      onPress={() => (next ? navigation.setParams({ id: next.id }) : navigation.popTo('Moderation'))}
    />
  );
}

const styles = StyleSheet.create({ wide: { justifyContent: 'flex-end' } });
