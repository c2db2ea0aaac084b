import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Queue } from '#src/pages/moderation/Queue';
import { rejecting } from '#src/pages/moderation/rulings';
import { useRulingSheet } from '#src/pages/moderation/useRulingSheet';
import { useGameLinesInfiniteQuery } from '#src/utils/api/moderation';
import { titleOn } from '#src/utils/format/ad';
import { dotted } from '#src/utils/rules/ad/adWording';
import { platformName } from '#src/utils/rules/game/platforms';
import { counted } from '#src/utils/rules/member/standingWording';
import type { GameLine } from '#src/utils/rules/moderation/moderationViews';
import { SPACE } from '#src/utils/theme/tokens';
import { ConfirmGameSheet } from './ConfirmGameSheet';
import { MergeSheet } from './MergeSheet';

type Choice = 'Confirm' | 'Merge' | 'Reject';

/** Titles that members asked for, or listed anyway. */
export function GameList(): ReactNode {
  const query = useGameLinesInfiniteQuery();
  const { ask, sheet } = useRulingSheet();
  const [open, setOpen] = useState<{ choice: Choice; line: GameLine } | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      <Queue query={query} empty={{ icon: 'check-circle', message: 'No title is waiting' }}>
        {line => (
          <LineRow
            line={line}
            onChoose={choice => (choice === 'Reject' ? ask(rejecting(line)) : setOpen({ choice, line }))}
          />
        )}
      </Queue>
      {open?.choice === 'Confirm' && <ConfirmGameSheet line={open.line} onClose={close} />}
      {open?.choice === 'Merge' && <MergeSheet line={open.line} onClose={close} />}
      {sheet}
    </>
  );
}

function LineRow({ line, onChoose }: { line: GameLine; onChoose: (choice: Choice) => void }): ReactNode {
  const { title, platformId, members, gameId, ads } = line;
  return (
    <Row wrap style={styles.row}>
      <Stack style={styles.name}>
        <Text strong>{title}</Text>
        <Text size="small" tone="muted">
          {dotted(
            platformId ? platformName(platformId) : 'No platform named',
            members > 0 && counted(members, 'member'),
            gameId ? `Provisional, with ${counted(ads, 'ad')}` : 'Requested',
          )}
        </Text>
      </Stack>
      <Row wrap gap="xs" style={styles.choices}>
        {(['Confirm', 'Merge', 'Reject'] as const).map(choice => (
          <Button
            key={choice}
            look={choice === 'Reject' ? 'quietDanger' : 'quiet'}
            label={choice}
            aria-label={`${choice} ${titleOn(title, platformId)}`}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 280, paddingTop: SPACE.s, paddingBottom: SPACE.xs },
  // The labels line up with the text, though their targets reach past it.
  choices: { marginHorizontal: -SPACE.l, flexShrink: 1 },
});
