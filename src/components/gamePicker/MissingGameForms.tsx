import { useEffect, useRef, useState, type ReactNode } from 'react';
import { TextField } from '#src/components/form/Field';
import { PlatformField } from '#src/components/game/PlatformChips';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Row } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { useAddGameMutation, useRequestGameMutation } from '#src/utils/api/catalogue';
import type { NamedGame } from '#src/utils/format/namedGame';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { fieldErrors } from '#src/utils/rules/core/fields';
import { newGame } from '#src/utils/rules/game/gameInput';
import { gameRequest } from '#src/utils/rules/search/searchInput';
import type { OnPick, Purpose } from './purposes';

interface Common {
  start: NamedGame;
  onBack: () => void;
}

/** Asks the moderators for a game. */
export function RequestForm({ onRequested, ...props }: Common & { onRequested: (game: NamedGame) => void }): ReactNode {
  const t = useT();
  const [requestGame] = useRequestGameMutation();
  return (
    <TitleForm
      {...props}
      schema={gameRequest}
      platformLabel={t('picker.optionalPlatform')}
      effect={t('picker.requestEffect')}
      action={t('picker.request')}
      send={game => requestGame(game).unwrap()}
      onSent={(_answer, game) => onRequested(game)}
    />
  );
}

/** Goes on with a game that the catalogue lacks, or lacks on this platform. With `correctsId`, it mends that game's title. */
export function AnywayForm({
  purpose,
  onPick,
  correctsId,
  ...props
}: Common & { purpose: Purpose; onPick: OnPick; correctsId?: string }): ReactNode {
  const t = useT();
  const [addGame] = useAddGameMutation();
  return (
    <TitleForm
      {...props}
      schema={newGame}
      platformLabel={t('game.platform')}
      effect={t(`picker.${purpose}.effect`)}
      action={t(correctsId ? 'ui.save' : `picker.${purpose}.anyway`)}
      send={game => addGame({ ...game, correctsId }).unwrap()}
      onSent={(game, { platformId }) => onPick(game, platformId ?? null)}
    />
  );
}

interface Props<Answer> extends Common {
  schema: typeof gameRequest | typeof newGame;
  platformLabel: string;
  effect: string;
  action: string;
  send: (game: NamedGame) => Promise<Answer>;
  onSent: (answer: Answer, game: NamedGame) => void;
}

function TitleForm<Answer>(props: Props<Answer>): ReactNode {
  const t = useT();
  const { start, schema, platformLabel, effect, action, send, onSent, onBack } = props;
  const [title, setTitle] = useState(start.title);
  const [platformId, setPlatformId] = useState(start.platformId);
  const { busy, errors, summary, submit } = useSubmit({ title, platformId });
  // An answer that comes after the member has left must not replace what they picked since.
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const confirm = (): void =>
    submit(async () => {
      const { data, error } = schema.safeParse({ title, platformId });
      if (!data) return fieldErrors(t, error);
      const game = { title: data.title, platformId };
      const answer = await send(game);
      if (isOpen.current) onSent(answer, game);
    });

  return (
    <>
      <FormScroll>
        <TextField
          label={t('game.title')}
          hint={t('picker.titleHint')}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={start.title === ''}

          value={title}
          error={errors.title}
          onChangeText={setTitle}
        />
        <PlatformField
          label={platformLabel}
          role="radio"
          chosen={platformId ? [platformId] : []}
          error={errors.platformId}
          onPress={setPlatformId}
        />
        <Notice>{effect}</Notice>
      </FormScroll>
      <BottomBar>
        <Notice isError>{summary}</Notice>
        <Row>
          <Button look="secondary" label={t('ui.back')} onPress={onBack} />
          <Button grow label={action} busy={busy} onPress={confirm} />
        </Row>
      </BottomBar>
    </>
  );
}
