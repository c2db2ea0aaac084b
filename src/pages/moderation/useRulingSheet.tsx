import { type ReactNode, useState } from 'react';
import type { Ruling } from './rulings';
import { RulingSheet } from './RulingSheet';

/**
 * The sheet holds the ruling as it was asked for, so a refresh underneath never turns it into another.
 * A typed reason outlives its sheet.
 */
export function useRulingSheet(): { ask: (ruling: Ruling) => void; sheet: ReactNode } {
  const [ruling, ask] = useState<Ruling | null>(null);
  const [reasons, setReasons] = useState<Record<string, string>>({});
  if (!ruling) return { ask, sheet: null };

  const key = JSON.stringify([ruling.label, ruling.about]);
  const sheet = (
    <RulingSheet
      ruling={ruling}
      reason={reasons[key] ?? ''}
      onReason={reason => setReasons({ ...reasons, [key]: reason })}
      onClose={() => ask(null)}
    />
  );
  return { ask, sheet };
}
