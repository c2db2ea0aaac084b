import type { ReactNode } from 'react';
import { Field } from '#src/components/form/Field';
import { GameRow } from '#src/components/game/GameRow';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { useT } from '#src/utils/hooks/useT';
import { copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { dotted } from '#src/utils/text/isolate';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  ads: Listing[];
  /** What a press on a row does, in one word. */
  action: string;
  onPress: (ad: Listing) => void;
}

/** The buyer's own ads, as copies to offer. */
export function OwnAds({ ads, action, onPress, ...field }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <Field {...field}>
      <Stack gap="s">
        {ads.map(ad => (
          <Touchable
            key={ad.id}
            onPress={() => onPress(ad)}
            style={[styles.box, Boolean(field.error) && styles.invalid]}
          >
            <GameRow
              game={ad}
              platformId={ad.platformId}
              facts={dotted(copyFacts(t, ad), priceText(t, ad))}
              trailing={
                <Text size="small" strong tone="accent">
                  {action}
                </Text>
              }
            />
          </Touchable>
        ))}
      </Stack>
    </Field>
  );
}

const useStyles = themed(colors => ({
  box: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.cover,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.danger },
}));
