import { useState, type ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { BottomBar, Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { useChangeAdsMutation } from '#src/utils/api/ads';
import { toast, toastError } from '#src/utils/device/toast';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import type { SEVERAL_ACTIONS } from '#src/utils/rules/ad/adInput';
import type { MyAdTab } from '#src/utils/rules/ad/adStates';
import type { MyCard } from '#src/utils/rules/ad/cardViews';

interface Props {
  tab: MyAdTab;
  chosen: MyCard[];
  onAll: () => void;
  /** Gets the ids of those that could not be changed. */
  onDone: (left: string[]) => void;
}

/** Pauses, resumes or deletes the ticked ads. */
export function SeveralBar({ tab, chosen, onAll, onDone }: Props): ReactNode {
  const t = useT();
  const [changeAds] = useChangeAdsMutation();
  const { busy, failure, submit } = useSubmit();
  // The ads as they were when the question opened.
  const [doomed, setDoomed] = useState<MyCard[] | null>(null);
  const turn = tab === 'active' ? 'pause' : tab === 'paused' ? 'resume' : null;

  async function change(cards: MyCard[], action: (typeof SEVERAL_ACTIONS)[number]): Promise<void> {
    const { refusals } = await changeAds({ ids: cards.map(card => card.id), action }).unwrap();
    if (refusals.length > 0)
      toastError(t('myAdsPage.notAllChanged', { count: refusals.length, reason: refusals[0].message }));
    else toast(t(`myAdsPage.changed.${action}`, { count: cards.length }));
    onDone(refusals.map(({ id }) => id));
  }

  return (
    <BottomBar>
      <Notice isError>{failure}</Notice>
      <Row wrap>
        <Stack fill>
          <Text strong aria-live="polite">
            {t('myAdsPage.selected', { count: chosen.length })}
          </Text>
        </Stack>
        <Button look="quiet" label={t('myAdsPage.selectAll')} onPress={onAll} />
      </Row>
      <Row wrap>
        {turn && (
          <Button
            grow
            look="secondary"
            label={t(`myAdsPage.${turn}`)}
            disabled={chosen.length === 0}
            busy={busy}
            onPress={() => submit(() => change(chosen, turn))}
          />
        )}
        <Button
          grow
          look="quietDanger"
          label={t('myAdsPage.delete')}
          disabled={chosen.length === 0}
          onPress={() => setDoomed(chosen)}
        />
      </Row>
      {doomed && (
        <ConfirmSheet
          isDestructive
          title={t('myAdsPage.deleteQuestion', { count: doomed.length })}
          consequence={t(
            doomed.some(card => card.pendingOffers > 0 || (card.reserved && card.status !== 'sold'))
              ? 'myAdsPage.deleteEndsOffers'
              : 'myAdsPage.deleteEffect',
          )}
          confirmLabel={t('myAdsPage.delete')}
          onConfirm={() => change(doomed, 'delete')}
          onClose={() => setDoomed(null)}
        >
          <Text strong>{doomed.map(card => card.title).join('\n')}</Text>
        </ConfirmSheet>
      )}
    </BottomBar>
  );
}
