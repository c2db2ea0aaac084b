import { useState, type ReactNode } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { DoubtfulLine } from '#src/components/gamePicker/DoubtfulLine';
import { SkippedLines } from '#src/components/gamePicker/SkippedLines';
import { Button, IconButton } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { api } from '#src/utils/api/api';
import { send } from '#src/utils/api/http';
import { termsText } from '#src/utils/format/wish';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { ResolvedList } from '#src/utils/rules/list/listViews';
import { useAppDispatch } from '#src/utils/state/store';

/** Shows what a pasted list was read as, and adds its games. A line's price becomes the highest that the member would pay. */
export function PastedWishes({ list, onDone }: { list: ResolvedList; onDone: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [items, setItems] = useState(() => list.items.map((item, key) => ({ ...item, key })));
  const { busy, failure, submit } = useSubmit();
  const [doubtful, ready] = [items.filter(item => !item.sure), items.filter(item => item.sure)];
  const drop = (key: number): void => setItems(all => all.filter(item => item.key !== key));

  // What has been added leaves the list, so after a failure the rest is still there to try again.
  const add = (): void =>
    submit(async () => {
      for (const { key, game, platformId, price, region } of ready) {
        const body = { gameId: game?.id, platformId, maxPrice: price, region };
        const { error } = await dispatch((_dispatch, getState) =>
          send({ method: 'POST', path: '/me/wishlist', body }, { dispatch, getState }),
        );
        if (error && error.code !== 'refusal.alreadyWished') {
          dispatch(api.util.invalidateTags(['Wishlist']));
          throw error;
        }
        drop(key);
      }
      dispatch(api.util.invalidateTags(['Wishlist']));
      if (doubtful.length === 0) onDone();
    });

  return (
    <>
      <FormScroll>
        <Notice icon="help-circle">
          {doubtful.length > 0 ? t('picker.doubtful', { count: doubtful.length }) : null}
        </Notice>
        <SkippedLines lines={list.skipped} />
        <Notice>{list.rest ? t('wishlistPage.listTooLong', { max: LIMITS.wishlistItems }) : null}</Notice>
        {doubtful.map(({ key, ...item }) => (
          <DoubtfulLine
            key={key}
            {...item}
            purpose="wish"
            onPick={(game, platformId) =>
              setItems(all => all.map(each => (each.key === key ? { ...each, game, platformId, sure: true } : each)))
            }
            onRemove={() => drop(key)}
          />
        ))}
        {ready.map(
          ({ key, game, platformId, price, region }) =>
            game && (
              <GameRow
                key={key}
                game={game}
                platformId={platformId ?? game.platforms[0]}
                facts={termsText(t, { platformId, region, maxPrice: price, maxKm: null, near: null, boxedOnly: false })}
                trailing={
                  <IconButton label={t('picker.leaveOut', { line: game.title })} icon="x" onPress={() => drop(key)} />
                }
              />
            ),
        )}
      </FormScroll>
      <BottomBar>
        <Notice isError>{failure}</Notice>
        <Button
          label={t('wishlistPage.addSeveral', { count: ready.length })}
          disabled={ready.length === 0}
          busy={busy}
          onPress={add}
        />
      </BottomBar>
    </>
  );
}
