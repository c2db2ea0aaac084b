import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useT } from '#src/utils/hooks/useT';
import { dotted } from '#src/utils/text/isolate';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { STEPS } from './steps/steps';

interface Props {
  step: number;
  disabled: boolean;
  onGo: (step: number) => void;
  /** A quiet action beside the step's name. */
  children?: ReactNode;
}

export function StepBar({ step, disabled, onGo, children }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <Stack style={styles.header}>
      <Row gap="xs">
        {STEPS.map(({ name }, index) => (
          <Touchable
            key={name}
            aria-label={t('wizardPage.stepName', { number: index + 1, name: t(`wizardPage.step.${name}.name`) })}
            disabled={disabled}
            onPress={() => onGo(index)}
            style={styles.target}
          >
            <View style={[styles.segment, index <= step && styles.reached]} />
          </Touchable>
        ))}
      </Row>
      <Row style={styles.caption}>
        <Stack fill>
          <Text size="small" tone="muted">
            {dotted(
              t('wizardPage.stepOf', { number: step + 1, total: STEPS.length }),
              t(`wizardPage.step.${STEPS[step].name}.name`),
            )}
          </Text>
        </Stack>
        {children}
      </Row>
      <Heading aria-live="polite">{t(`wizardPage.step.${STEPS[step].name}.question`)}</Heading>
    </Stack>
  );
}

const useStyles = themed(colors => ({
  header: { marginTop: -SPACE.l },
  caption: { alignItems: 'flex-start', zIndex: 1 },
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  segment: { height: SPACE.xs, borderRadius: RADIUS.full, backgroundColor: colors.fill },
  reached: { backgroundColor: colors.accent },
}));
