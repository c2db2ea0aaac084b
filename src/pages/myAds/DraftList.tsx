import { type ReactNode, useState } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { IconButton } from '#src/components/ui/Button';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { Row, Stack } from '#src/components/ui/Layout';
import { Heading } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useFindPublished } from '#src/utils/api/saveAd';
import { type Draft, draftDiscarded, editDraftId, isLeftover, type Progress } from '#src/utils/drafts/drafts';
import { inShelfOrder, isUnanswered, progressText } from '#src/utils/drafts/shelves';
import { gamesText } from '#src/utils/format/ad';
import { age } from '#src/utils/format/time';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { dotted } from '#src/utils/rules/ad/adWording';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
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

function stateOf(draft: Draft, progress?: Progress): string {
  if (progress) return progressText(progress);
  if (draft.shelf || !draft.adId) return 'Draft';
  return isLeftover(draft) ? 'Already published' : 'Unsaved changes';
}

function lossOf({ drafts }: Entry): string {
  if (drafts.length > 1) return `What you entered for these ${drafts.length} games will be lost. Published ads stay.`;
  return drafts[0].adId
    ? 'Changes made in the draft will be lost. The published ad stays as it is.'
    : 'What you entered for it will be lost.';
}

export function DraftList({ ownerId }: { ownerId: string }): ReactNode {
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
      <Heading size="small">Drafts on this device</Heading>
      {entriesOf(own).map(entry => {
        const [first, ...others] = entry.drafts;
        const { game, platformId } = first.form;
        if (!game) return null;
        const more = others.length > 0 ? ` and ${others.length} more` : '';
        return (
          <Row key={entry.id} style={styles.draft}>
            <Touchable onPress={() => open(first)} style={styles.open}>
              <GameRow
                game={game}
                platformId={platformId ?? game.platforms[0]}
                facts={dotted(
                  stateOf(first, publishing[entry.id]),
                  more && gamesText(entry.drafts.length),
                  age(entry.savedAt),
                )}
              />
            </Touchable>
            <IconButton
              label={`Discard draft of ${game.title}${more}`}
              icon="trash-2"
              onPress={() => setDoomed(entry)}
            />
          </Row>
        );
      })}
      {doomed && (
        <ConfirmSheet
          isDestructive
          title="Discard this draft?"
          consequence={lossOf(doomed)}
          confirmLabel="Discard"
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
