import { useState, type ReactNode } from 'react';
import { GamePicker } from '#src/components/gamePicker/GamePicker';
import { Sheet } from '#src/components/ui/Sheet';
import { barring } from '#src/pages/moderation/rulings';
import { RulingForm } from '#src/pages/moderation/RulingSheet';
import { useT } from '#src/utils/hooks/useT';
import type { GameSummary } from '#src/utils/rules/game/gameViews';

/** Picks and confirms in one sheet, since a phone cannot open one sheet while another closes. */
export function BarSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const [game, setGame] = useState<GameSummary | null>(null);
  const [reason, setReason] = useState('');
  const ruling = game && barring(t, game);
  return (
    <Sheet tall={!ruling} title={ruling?.title ?? t('moderationPage.ruling.bar.label')} onClose={onClose}>
      {ruling ? (
        <RulingForm ruling={ruling} reason={reason} onReason={setReason} onClose={onClose} />
      ) : (
        <GamePicker onPick={setGame} />
      )}
    </Sheet>
  );
}
