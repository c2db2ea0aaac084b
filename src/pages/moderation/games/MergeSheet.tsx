import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChooseOne } from '#src/components/form/Chips';
import { GameRow } from '#src/components/game/GameRow';
import { GamePicker } from '#src/components/gamePicker/GamePicker';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useRule } from '#src/pages/moderation/useRule';
import { gameFacts } from '#src/utils/format/ad';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import { platformName, titleOn, type PlatformId } from '#src/utils/rules/game/platforms';
import type { GameLine } from '#src/utils/rules/moderation/moderationViews';

/** Picks and confirms in one sheet, so that going back finds the search as it was. */
export function MergeSheet({ line, onClose }: { line: GameLine; onClose: () => void }): ReactNode {
  const t = useT();
  const [target, setTarget] = useState<GameSummary | null>(null);
  const rule = useRule();
  const [platformId, setPlatformId] = useState<PlatformId | null>(null);
  const { busy, errors, failure, submit } = useSubmit({ target, platformId });
  const lacking = target && line.platformId && !target.platforms.includes(line.platformId) ? line.platformId : null;

  function pick(game: GameSummary): void {
    setTarget(game);
    setPlatformId(null);
  }

  async function merge({ id }: GameSummary): Promise<void> {
    await rule('games/merge', { key: line.key, intoGameId: id, platformId }, t('moderationPage.merged'));
    onClose();
  }

  return (
    <Sheet tall={!target} title={t('moderationPage.mergeInto', { title: line.title })} onClose={onClose}>
      <Stack fill style={target && styles.hidden}>
        <GamePicker startText={line.title} onPick={pick} />
      </Stack>
      {target && (
        <>
          <FormScroll>
            <GameRow game={target} platformId={target.platforms[0]} facts={gameFacts(t, target)} />
            <Text>
              {target.provisional
                ? t('moderationPage.targetProvisional')
                : t('moderationPage.mergeEffect', {
                    title: titleOn(t, t('format.quoted', { text: line.title }), line.platformId),
                  })}
            </Text>
            {lacking && (
              <ChooseOne
                label={t('moderationPage.lacksPlatform', { platform: platformName(t, lacking) })}
                options={[...target.platforms, lacking]}
                nameOf={id =>
                  t(id === lacking ? 'moderationPage.addPlatform' : 'moderationPage.moveToPlatform', {
                    platform: platformName(t, id),
                  })
                }
                value={platformId}
                error={errors.platformId}
                onChange={setPlatformId}
              />
            )}
            <Notice isError>{failure ?? (lacking ? null : (errors.platformId ?? null))}</Notice>
          </FormScroll>
          <BottomBar>
            <Row wrap>
              <Button grow look="secondary" label={t('moderationPage.chooseAnother')} onPress={() => setTarget(null)} />
              {!target.provisional && (
                <Button
                  grow
                  look="danger"
                  label={t('moderationPage.mergeForGood')}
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
