import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { IconButton } from '#src/components/ui/Button';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useInvalidField } from '#src/utils/hooks/revealErrors';
import { useT } from '#src/utils/hooks/useT';
import { LIMITS } from '#src/utils/rules/core/limits';
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from '#src/utils/theme/tokens';
import { themed, useColors } from '#src/utils/theme/useTheme';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  const view = useInvalidField(Boolean(error));
  return (
    <Stack ref={view} collapsable={false} gap="xs">
      {label && (
        <Text size="small" strong>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" size="small" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** With `hidesLabel`, only a screen reader gets the label: for a list, where each row would repeat it. */
type TextFieldProps = FieldProps &
  TextInputProps & { label: string; hidesLabel?: boolean; trailing?: ReactNode; ref?: Ref<TextInput> };

export function TextField({ label, hidesLabel, hint, error, trailing, style, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={hidesLabel ? undefined : label} hint={hint} error={error}>
      <Row style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={useColors().muted}
          {...props}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {trailing}
      </Row>
    </Field>
  );
}

export function MoneyField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      inputMode="decimal"
      maxLength={20}
      trailing={
        <Text aria-hidden tone="muted">
          €
        </Text>
      }
      {...props}
    />
  );
}

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Row style={[styles.box, styles.search, isFocused && styles.focused]}>
      <Icon name="search" tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().muted}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={LIMITS.queryLength}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          label={t('ui.clearSearch')}
          icon="x"
          disabled={props.readOnly}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = themed(colors => ({
  box: {
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.cover,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  search: { paddingLeft: SPACE.l, paddingRight: 0, borderRadius: RADIUS.full },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineWidth: 1, outlineStyle: 'solid' },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: SPACE.m, textAlignVertical: 'top' },
}));
