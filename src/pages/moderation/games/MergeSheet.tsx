import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { GamePicker } from '../../../components/gamePicker/GamePicker';
import { GameRow } from '../../../components/GameRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { gameFacts, titleOn } from '../../../utils/format/ad';
import type { GameLine } from '../../../utils/rules/moderationViews';
import type { GameSummary } from '../../../utils/rules/views';
import { useRule } from '../useRule';

export function MergeSheet({ line, onClose }: { line: GameLine; onClose: () => void }): ReactNode {
  const rule = useRule();
  const [target, setTarget] = useState<GameSummary | null>(null);

  async function merge({ id, title }: GameSummary): Promise<void> {
    await rule('games/merge', { key: line.key, intoGameId: id }, `Merged into ${title}`);
    onClose();
  }

  return (
    <Sheet tall title={`Merge “${line.title}” into`} onClose={onClose}>
      <Notice isError>
        {target?.provisional ? 'That title is not confirmed yet. Choose a game from the catalogue' : null}
      </Notice>
      <GamePicker startText={line.title} onPick={setTarget} />
      {target && !target.provisional && (
        <ConfirmSheet
          title="Merge into this game?"
          consequence={`${titleOn(`“${line.title}”`, line.platformId)} becomes this game, and its ads, offers and wishlists follow. Members who wish for it may get an alert. This cannot be undone.`}
          confirmLabel="Merge"
          isDestructive
          onConfirm={() => merge(target)}
          onClose={() => setTarget(null)}
        >
          <GameRow game={target} platformId={target.platforms[0]} facts={gameFacts(target)} />
        </ConfirmSheet>
      )}
    </Sheet>
  );
}
