import { useState, type ReactNode } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { GamePicker } from '#src/components/gamePicker/GamePicker';
import { Button } from '#src/components/ui/Button';
import { FormScroll, Row } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { barring, removingPicture, type Ruling } from '#src/pages/moderation/rulings';
import { RulingForm } from '#src/pages/moderation/RulingSheet';
import { gameFacts } from '#src/utils/format/ad';
import { useT } from '#src/utils/hooks/useT';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import { GamePictures } from './GamePictures';
import { SplitForm } from './SplitForm';

/** Picks, chooses and confirms in one sheet, since a phone cannot open one sheet while another closes. */
export function CorrectSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const [game, setGame] = useState<GameSummary | null>(null);
  const [ruling, setRuling] = useState<Ruling | null>(null);
  const [isSplitting, setSplitting] = useState(false);
  const [reason, setReason] = useState('');

  function content(): ReactNode {
    if (!game) return <GamePicker onPick={setGame} />;
    if (ruling) return <RulingForm ruling={ruling} reason={reason} onReason={setReason} onClose={onClose} />;
    if (isSplitting) return <SplitForm game={game} onClose={onClose} />;
    return (
      <FormScroll>
        <GameRow game={game} platformId={game.platforms[0]} facts={gameFacts(t, game)} />
        <GamePictures gameId={game.id} onRemove={picture => setRuling(removingPicture(t, game, picture))} />
        <Row wrap>
          {game.platforms.length > 1 && (
            <Button
              grow
              look="secondary"
              icon="scissors"
              label={t('moderationPage.split.label')}
              onPress={() => setSplitting(true)}
            />
          )}
          <Button
            grow
            look="secondary"
            icon="slash"
            label={t('moderationPage.ruling.bar.label')}
            onPress={() => setRuling(barring(t, game))}
          />
        </Row>
      </FormScroll>
    );
  }

  return (
    <Sheet
      tall={!game}
      title={ruling?.title ?? t(isSplitting ? 'moderationPage.split.label' : 'moderationPage.correctGame')}
      onClose={onClose}
    >
      {content()}
    </Sheet>
  );
}
