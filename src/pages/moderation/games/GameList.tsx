import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useGameLinesInfiniteQuery } from '../../../utils/api/moderation';
import { titleOn } from '../../../utils/format/ad';
import { counted } from '../../../utils/format/standing';
import { dotted } from '../../../utils/rules/adWording';
import type { GameLine } from '../../../utils/rules/moderationViews';
import { platformName } from '../../../utils/rules/platforms';
import { SPACE } from '../../../utils/theme/tokens';
import { Queue } from '../Queue';
import { rejecting } from '../rulings';
import { useRulingSheet } from '../useRulingSheet';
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
