import { type ReactNode, useState } from 'react';
import { IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GameRow } from '../../components/GameRow';
import { Row, Stack } from '../../components/Layout';
import { Heading } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFindPublished } from '../../utils/api/saveAd';
import { age } from '../../utils/format/time';
import { useAppNavigation } from '../../utils/navigation/routes';
import { dotted } from '../../utils/rules/adWording';
import { type Draft, draftDiscarded, editDraftId, isLeftover } from '../../utils/state/drafts';
import { useAppDispatch, useAppSelector } from '../../utils/state/store';
import { RADIUS, SPACE } from '../../utils/theme/tokens';
import { themed } from '../../utils/theme/useTheme';

export function DraftList({ ownerId }: { ownerId: string }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [doomed, setDoomed] = useState<Draft | null>(null);
  const drafts = Object.values(useAppSelector(state => state.drafts.byId))
    .filter(draft => draft.ownerId === ownerId)
    .sort((a, b) => b.savedAt - a.savedAt);
  useFindPublished(drafts);
  if (drafts.length === 0) return null;

  return (
    <Stack gap="s" style={styles.list}>
      <Heading size="small">Drafts on this device</Heading>
      {drafts.map(draft => {
        const {
          id,
          adId,
          savedAt,
          form: { game, platformId },
        } = draft;
        return (
          game && (
            <Row key={id} style={styles.draft}>
              <Touchable
                onPress={() =>
                  navigation.navigate('Wizard', adId && id === editDraftId(adId) ? { ad: adId } : { draft: id })
                }
                style={styles.open}
              >
                <GameRow
                  game={game}
                  platformId={platformId ?? game.platforms[0]}
                  facts={dotted(
                    isLeftover(draft) ? 'Already published' : adId ? 'Unsaved changes' : 'Draft',
                    age(savedAt),
                  )}
                />
              </Touchable>
              <IconButton label={`Discard draft of ${game.title}`} icon="trash-2" onPress={() => setDoomed(draft)} />
            </Row>
          )
        );
      })}
      {doomed && (
        <ConfirmSheet
          isDestructive
          title="Discard this draft?"
          consequence={
            doomed.adId
              ? 'Changes made in the draft will be lost. The published ad stays as it is.'
              : 'What you entered for it will be lost.'
          }
          confirmLabel="Discard"
          onConfirm={() => dispatch(draftDiscarded(doomed.id))}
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
