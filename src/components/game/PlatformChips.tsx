import { useState, type ReactNode } from 'react';
import { Chip, ChipRows, MoreChip } from '#src/components/form/Chips';
import { Field } from '#src/components/form/Field';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { platformName, type PlatformId } from '#src/utils/rules/game/platforms';
import type { Translator } from '#src/utils/text/translator';
import { PLATFORM_GROUPS, shortlistWith } from './platformGroups';

interface Choice {
  role: 'radio' | 'checkbox';
  chosen: PlatformId[];
  onPress: (id: PlatformId) => void;
}

function chipsOf(t: Translator, ids: PlatformId[], { role, chosen, onPress }: Choice): ReactNode {
  return ids.map(id => (
    <Chip key={id} role={role} label={platformName(t, id)} isOn={chosen.includes(id)} onPress={() => onPress(id)} />
  ));
}

/** Every platform, by maker. */
export function AllPlatforms(choice: Choice): ReactNode {
  const t = useT();
  return (
    <Stack gap="s">
      {PLATFORM_GROUPS.map(({ name, ids }) => (
        <Stack key={name}>
          <Text size="small" tone="muted">
            {name || t('game.otherPlatforms')}{' '}
          </Text>
          <ChipRows>{chipsOf(t, ids, choice)}</ChipRows>
        </Stack>
      ))}
    </Stack>
  );
}

/** The usual platforms, which unfold into all of them. */
export function PlatformField({ label, error, ...choice }: Choice & { label: string; error?: string }): ReactNode {
  const t = useT();
  const [isUnfolded, setUnfolded] = useState(false);
  // Made once, so that no chip moves when one is turned off.
  const [shortlist] = useState(() => shortlistWith(choice.chosen));
  return (
    <Field label={label} error={error}>
      <Stack role={choice.role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {isUnfolded ? (
          <AllPlatforms {...choice} />
        ) : (
          <ChipRows>
            {chipsOf(t, shortlist, choice)}
            <MoreChip label={t('game.morePlatforms')} onPress={() => setUnfolded(true)} />
          </ChipRows>
        )}
      </Stack>
    </Field>
  );
}
