import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Queue } from '#src/pages/moderation/Queue';
import { rejecting } from '#src/pages/moderation/rulings';
import { useRulingSheet } from '#src/pages/moderation/useRulingSheet';
import { useGameLinesInfiniteQuery } from '#src/utils/api/moderation';
import { useT } from '#src/utils/hooks/useT';
import { platformName, titleOn } from '#src/utils/rules/game/platforms';
import type { GameLine } from '#src/utils/rules/moderation/moderationViews';
import { dotted } from '#src/utils/text/isolate';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { ConfirmGameSheet } from './ConfirmGameSheet';
import { CorrectSheet } from './CorrectSheet';
import { LineAds } from './LineAds';
import { MergeSheet } from './MergeSheet';

type Choice = 'confirm' | 'merge' | 'reject';

/** Titles that members asked for, or listed anyway. */
export function GameList(): ReactNode {
  const t = useT();
  const query = useGameLinesInfiniteQuery();
  const { ask, sheet } = useRulingSheet();
  const [open, setOpen] = useState<{ choice: Choice; line: GameLine } | null>(null);
  const [isCorrecting, setCorrecting] = useState(false);
  const close = (): void => setOpen(null);
  return (
    <>
      <Row style={[column('page'), styles.bar]}>
        <Button
          look="quiet"
          icon="edit-2"
          label={t('moderationPage.correctGame')}
          onPress={() => setCorrecting(true)}
        />
      </Row>
      <Queue query={query} empty={{ icon: 'check-circle', message: t('moderationPage.noTitles') }}>
        {line => (
          <LineRow
            line={line}
            onChoose={choice => (choice === 'reject' ? ask(rejecting(t, line)) : setOpen({ choice, line }))}
          />
        )}
      </Queue>
      {open?.choice === 'confirm' && <ConfirmGameSheet line={open.line} onClose={close} />}
      {open?.choice === 'merge' && <MergeSheet line={open.line} onClose={close} />}
      {isCorrecting && <CorrectSheet onClose={() => setCorrecting(false)} />}
      {sheet}
    </>
  );
}

function LineRow({ line, onChoose }: { line: GameLine; onChoose: (choice: Choice) => void }): ReactNode {
  const t = useT();
  const { title, platformId, members, gameId, ads } = line;
  return (
    <Row wrap style={styles.row}>
      <Stack style={styles.name}>
        <Text strong>{title}</Text>
        <Text size="small" tone="muted">
          {dotted(
            platformId ? platformName(t, platformId) : t('moderationPage.noPlatform'),
            members > 0 && t('moderationPage.members', { count: members }),
            gameId ? t('moderationPage.provisional', { count: ads }) : t('moderationPage.requested'),
          )}
        </Text>
      </Stack>
      <LineAds line={line} />
      <Row wrap gap="xs" style={styles.choices}>
        {(['confirm', 'merge', 'reject'] as const).map(choice => (
          <Button
            key={choice}
            look={choice === 'reject' ? 'quietDanger' : 'quiet'}
            label={t(`moderationPage.choice.${choice}`)}
            aria-label={t(`moderationPage.choiceFor.${choice}`, { title: titleOn(t, title, platformId) })}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end' },
  row: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 280, paddingTop: SPACE.s, paddingBottom: SPACE.xs },
  // The labels line up with the text, though their targets reach past it.
  choices: { marginHorizontal: -SPACE.l, flexShrink: 1 },
});
