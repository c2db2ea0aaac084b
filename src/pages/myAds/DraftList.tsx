import { useState, type ReactNode } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { IconButton } from '#src/components/ui/Button';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { Row, Stack } from '#src/components/ui/Layout';
import { Heading } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useFindPublished } from '#src/utils/api/saveAd';
import {
  draftDiscarded,
  editDraftId,
  isLeftover,
  isUnanswered,
  type Draft,
  type Progress,
} from '#src/utils/drafts/drafts';
import { inShelfOrder, progressText } from '#src/utils/drafts/shelves';
import { age } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

/** A draft that stands alone, or the rows of a shelf. */
interface Entry {
  id: string;
  drafts: Draft[];
  savedAt: number;
}

function entriesOf(drafts: Draft[]): Entry[] {
  const entries = new Map<string, Entry>();
  for (const draft of inShelfOrder(drafts)) {
    const id = draft.shelf?.id ?? draft.id;
    const entry = entries.get(id) ?? { id, drafts: [], savedAt: 0 };
    entry.drafts.push(draft);
    entries.set(id, { ...entry, savedAt: Math.max(entry.savedAt, draft.savedAt) });
  }
  return [...entries.values()].sort((a, b) => b.savedAt - a.savedAt);
}

function stateOf(t: Translator, draft: Draft, progress?: Progress): string {
  if (progress) return progressText(t, progress);
  if (draft.shelf || !draft.adId) return t('myAdsPage.draft');
  return isLeftover(draft) ? t('myAdsPage.alreadyPublished') : t('myAdsPage.unsaved');
}

function lossOf(t: Translator, { drafts }: Entry): string {
  if (drafts.some(isUnanswered)) return t('myAdsPage.mayBeLive');
  if (drafts.length > 1) return t('myAdsPage.shelfLost', { count: drafts.length });
  return drafts[0].adId ? t('myAdsPage.changesLost') : t('myAdsPage.draftLost');
}

export function DraftList({ ownerId }: { ownerId: string }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [doomed, setDoomed] = useState<Entry | null>(null);
  const own = Object.values(useAppSelector(state => state.drafts.byId)).filter(draft => draft.ownerId === ownerId);
  const publishing = useAppSelector(state => state.drafts.publishing);
  useFindPublished(own.filter(draft => !draft.shelf || (isUnanswered(draft) && !publishing[draft.shelf.id])));
  if (own.length === 0) return null;

  function open({ id, adId, shelf }: Draft): void {
    if (shelf) navigation.navigate('SellSeveral', { draft: shelf.id });
    else navigation.navigate('Wizard', adId && id === editDraftId(adId) ? { ad: adId } : { draft: id });
  }

  return (
    <Stack gap="s" style={styles.list}>
      <Heading size="small">{t('myAdsPage.drafts')}</Heading>
      {entriesOf(own).map(entry => {
        const first = entry.drafts.find(draft => draft.form.game) ?? entry.drafts[0];
        const { platformId } = first.form;
        const game =
          first.form.game ??
          (first.shelf?.pasted && { title: first.shelf.pasted.title, coverUrl: null, platforms: ['other' as const] });
        if (!game) return null;
        const more = entry.drafts.length - 1;
        return (
          <Row key={entry.id} style={styles.draft}>
            <Touchable onPress={() => open(first)} style={styles.open}>
              <GameRow
                game={game}
                platformId={platformId ?? game.platforms[0]}
                facts={dotted(
                  stateOf(t, first, publishing[entry.id]),
                  more && t('game.count', { count: entry.drafts.length }),
                  age(t, entry.savedAt),
                )}
              />
            </Touchable>
            <IconButton
              label={t(more ? 'myAdsPage.discardSeveral' : 'myAdsPage.discardOne', { title: game.title, more })}
              icon="trash-2"
              onPress={() => setDoomed(entry)}
            />
          </Row>
        );
      })}
      {doomed && (
        <ConfirmSheet
          isDestructive
          title={t('myAdsPage.discardQuestion')}
          consequence={lossOf(t, doomed)}
          confirmLabel={t('ui.discard')}
          onConfirm={() => doomed.drafts.forEach(({ id }) => dispatch(draftDiscarded(id)))}
          onClose={() => setDoomed(null)}
        />
      )}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  list: { paddingBottom: SPACE.xl },
  draft: { padding: SPACE.s, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  open: { flex: 1 },
}));
