import type { ReactNode } from 'react';
import { Icon } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { usePlacesQuery } from '#src/utils/api/catalogue';
import { apiError } from '#src/utils/api/http';
import { placeText } from '#src/utils/format/place';
import { useDebounced } from '#src/utils/hooks/useDebounced';
import type { PlaceInput } from '#src/utils/hooks/usePlaceInput';
import { useT } from '#src/utils/hooks/useT';
import { LIMITS } from '#src/utils/rules/core/limits';
import { unknownPlace } from '#src/utils/rules/place/placeTerms';
import type { PlaceName } from '#src/utils/rules/place/placeViews';
import { dotted } from '#src/utils/text/isolate';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { TextField } from './Field';

const MIN_TYPED = 2;
const SHOWN = 5;

interface Props {
  input: PlaceInput<PlaceName>;
  hint?: string;
  error?: string;
  /** Called by the keyboard's return key. */
  onSubmit?: () => void;
}

export function PlaceField({ input: { text, chosen, type, choose }, hint, error, onSubmit }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const typed = useDebounced(text.trim());
  const isSearching = !chosen && typed.length >= MIN_TYPED;
  const { data, currentData, error: failure } = usePlacesQuery(typed, { skip: !isSearching });
  const problem = failure
    ? apiError(failure).message
    : currentData?.items.length === 0
      ? t(unknownPlace(typed))
      : undefined;

  return (
    <Stack gap="xs">
      <TextField
        label={t('place.label')}
        value={text}
        onChangeText={type}
        onSubmitEditing={onSubmit}
        autoCorrect={false}
        autoComplete="postal-code"
        maxLength={LIMITS.queryLength}
        hint={isSearching ? undefined : hint}
        error={chosen ? undefined : (isSearching && problem) || error}
        trailing={chosen && <Icon name="check" tone="accent" />}
      />
      {isSearching &&
        data?.items.slice(0, SHOWN).map(place => (
          <Touchable key={place.id} onPress={() => choose(place)} style={styles.suggestion}>
            <Icon name="map-pin" size={16} tone="muted" />
            <Stack fill>
              <Text>{placeText(place)}</Text>
              <Text size="small" tone="muted">
                {dotted(place.region !== place.town && place.region, place.country)}
              </Text>
            </Stack>
          </Touchable>
        ))}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  suggestion: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.fill,
  },
}));
