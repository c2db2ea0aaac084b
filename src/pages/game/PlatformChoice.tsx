import type { ReactNode } from 'react';
import { Chip, ChipRows } from '#src/components/form/Chips';
import { useT } from '#src/utils/hooks/useT';
import { platformName, type PlatformId } from '#src/utils/rules/game/platforms';

interface Props {
  platforms: PlatformId[];
  /** Null for all. */
  value: PlatformId | null;
  onChange: (platformId: PlatformId | null) => void;
}

export function PlatformChoice({ platforms, value, onChange }: Props): ReactNode {
  const t = useT();
  return (
    <ChipRows role="radiogroup" aria-label={t('game.platform')}>
      {[null, ...platforms].map(id => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={id ? platformName(t, id) : t('gamePage.allPlatforms')}
          isOn={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRows>
  );
}
