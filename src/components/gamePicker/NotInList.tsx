import type { ReactNode } from 'react';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { Touchable, type TouchableProps } from '#src/components/ui/Touchable';
import { useRequestGameMutation } from '#src/utils/api/catalogue';
import type { NamedGame } from '#src/utils/format/namedGame';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { titleOn } from '#src/utils/rules/game/platforms';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import type { Purpose } from './purposes';

interface Props {
  purpose: Purpose;
  /** What can be requested as it was typed, with one tap. */
  ready: NamedGame | null;
  requested: NamedGame | null;
  onRequested: (game: NamedGame) => void;
  onOpen: (form: 'request' | 'anyway') => void;
  /** Before anything is typed, the bar offers this in place of the two ways on. */
  onPaste?: () => void;
}

/** Stays under the list while that scrolls, since a list that pages on has no end to put it at. */
export function NotInList({ purpose, ready, requested, onRequested, onOpen, onPaste }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [requestGame] = useRequestGameMutation();
  const { busy, summary, submit } = useSubmit({ typed: JSON.stringify(ready) });

  function request(): void {
    if (!ready || requested) return onOpen('request');
    submit(async () => {
      await requestGame(ready).unwrap();
      onRequested(ready);
    });
  }
  return (
    <Stack style={styles.bar}>
      <Stack aria-live="polite" style={Boolean(requested ?? summary) && styles.outcome}>
        <Notice icon="check">
          {requested &&
            t('picker.requested', {
              game: titleOn(t, t('format.quoted', { text: requested.title }), requested.platformId),
            })}
        </Notice>
        <Notice isError>{summary}</Notice>
      </Stack>
      <Row wrap style={styles.line}>
        <Text size="small" tone="muted" style={styles.question}>
          {t(onPaste ? 'picker.haveAList' : 'picker.notInList')}
        </Text>
        {onPaste ? (
          <Action label={t('picker.pasteIt')} onPress={onPaste} />
        ) : (
          <Row wrap gap="m">
            <Action label={t('picker.request')} disabled={busy} onPress={request} />
            <Action label={t(`picker.${purpose}.anyway`)} onPress={() => onOpen('anyway')} />
          </Row>
        )}
      </Row>
    </Stack>
  );
}

/** Smaller than a button, so that the bar is one line above a phone's keyboard. */
function Action({ label, ...props }: TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable {...props} style={useStyles().action}>
      <Text size="small" strong tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themed(colors => ({
  bar: { paddingHorizontal: SPACE.l, borderTopWidth: 1, borderColor: colors.fill },
  outcome: { paddingTop: SPACE.s },
  line: { rowGap: 0, justifyContent: 'space-between' },
  question: { paddingVertical: SPACE.xs },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
