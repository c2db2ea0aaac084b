import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useT } from '#src/utils/hooks/useT';
import type { Photo } from '#src/utils/rules/ad/cardViews';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanText, fitsIn, lengthOf } from '#src/utils/rules/core/text';
import { chatMessageInput } from '#src/utils/rules/offer/conversationViews';
import { messageTyped } from '#src/utils/state/outbox';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from '#src/utils/theme/tokens';
import { themed, useColors } from '#src/utils/theme/useTheme';
import { AddPhoto } from './AddPhoto';
import { GrowingInput } from './GrowingInput';

const COUNT_FROM = LIMITS.chatMessageLength - 200;
const MAX_LINES = 5;

interface Props {
  seat: string;
  onSend: (text: string, photo?: Photo) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function Composer({ seat, onSend, onFocusChange }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const input = useRef<TextInput>(null);
  const typed = useAppSelector(state => state.outbox.typed[seat] ?? '');
  const [isFocused, setFocused] = useState(false);
  const message = chatMessageInput.safeParse({ text: typed }).data;
  const length = lengthOf(typed);
  const isTooLong = !fitsIn(cleanText(typed), LIMITS.chatMessageLength);

  function send(): void {
    if (!message) return;
    onSend(message.text);
    input.current?.focus();
  }
  function changeFocus(hasFocus: boolean): void {
    setFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <Stack gap="xs">
      <Row style={styles.row}>
        <AddPhoto onUploaded={photo => onSend('', photo)} />
        <GrowingInput
          ref={input}
          aria-label={t('conversationPage.message')}
          aria-invalid={isTooLong}
          placeholder={t('conversationPage.placeholder')}
          placeholderTextColor={useColors().muted}
          value={typed}
          onChangeText={text => dispatch(messageTyped({ seat, text }))}
          onEnter={send}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[styles.input, isFocused && styles.focused, isTooLong && styles.invalid]}
        />
        <Touchable aria-label={t('conversationPage.send')} disabled={!message} onPress={send} style={styles.send}>
          <Icon name="arrow-up" size={22} tone="onAccent" />
        </Touchable>
      </Row>
      {(isTooLong || length > COUNT_FROM) && (
        <Text size="caption" tone={isTooLong ? 'danger' : 'muted'} role={isTooLong ? 'alert' : undefined}>
          {t(isTooLong ? 'conversationPage.tooLong' : 'ui.characters', { length, max: LIMITS.chatMessageLength })}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: TOUCH_TARGET + (MAX_LINES - 1) * TYPE.body.lineHeight,
    paddingHorizontal: SPACE.l,
    // With its border, one line is as high as the button.
    paddingVertical: SPACE.m - 1,
    ...TYPE.body,
    color: colors.text,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  send: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
