import type { ReactNode } from 'react';
import { Chip, ChipRows } from '#src/components/form/Chips';
import { type PlatformId, platformName } from '#src/utils/rules/game/platforms';

interface Props {
  platforms: PlatformId[];
  /** Null for all. */
  value: PlatformId | null;
  onChange: (platformId: PlatformId | null) => void;
}

export function PlatformChoice({ platforms, value, onChange }: Props): ReactNode {
  return (
    <ChipRows role="radiogroup" aria-label="Platform">
      {[null, ...platforms].map(id => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={id ? platformName(id) : 'All platforms'}
          isOn={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRows>
  );
}
