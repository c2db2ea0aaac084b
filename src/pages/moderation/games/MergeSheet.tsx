import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { GamePicker } from '../../../components/gamePicker/GamePicker';
import { GameRow } from '../../../components/GameRow';
import { BottomBar, FormScroll, Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { gameFacts, titleOn } from '../../../utils/format/ad';
import type { GameLine } from '../../../utils/rules/moderationViews';
import type { GameSummary } from '../../../utils/rules/views';
import { useSubmit } from '../../../utils/state/useSubmit';
import { useRule } from '../useRule';

/** Picks and confirms in one sheet, so that going back finds the search as it was. */
export function MergeSheet({ line, onClose }: { line: GameLine; onClose: () => void }): ReactNode {
  const [target, setTarget] = useState<GameSummary | null>(null);
  const rule = useRule();
  const { busy, failure, submit } = useSubmit({ target });

  async function merge({ id }: GameSummary): Promise<void> {
    await rule('games/merge', { key: line.key, intoGameId: id }, 'Merged');
    onClose();
  }

  return (
    <Sheet tall={!target} title={`Merge “${line.title}” into`} onClose={onClose}>
      <Stack fill style={target && styles.hidden}>
        <GamePicker startText={line.title} onPick={setTarget} />
      </Stack>
      {target && (
        <>
          <FormScroll>
            <GameRow game={target} platformId={target.platforms[0]} facts={gameFacts(target)} />
            <Text>
              {target.provisional
                ? 'This title is provisional itself. Choose a game from the catalogue.'
                : `${titleOn(`“${line.title}”`, line.platformId)} becomes this game, and its ads, offers and wishlists follow. Members who asked for it are told by mail. This cannot be undone.`}
            </Text>
            <Notice isError>{failure}</Notice>
          </FormScroll>
          <BottomBar>
            <Row wrap>
              <Button grow look="secondary" label="Choose another" onPress={() => setTarget(null)} />
              {!target.provisional && (
                <Button
                  grow
                  look="danger"
                  label="Merge for good"
                  busy={busy}
                  onPress={() => submit(() => merge(target))}
                />
              )}
            </Row>
          </BottomBar>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
