import { useState } from 'react';
import { apiError, isGone } from '#src/utils/api/http';
import { toastError } from '#src/utils/device/toast';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';

type Outcome = Promise<{ error?: unknown }>;

interface Kind<Item> {
  items?: Item[];
  isSame: (one: Item, other: Item) => boolean;
  remove: (item: Item) => Outcome;
  restore: (item: Item) => Outcome;
}

export interface Removals<Item> {
  /** The items, with the removed ones still in their places until the member leaves the screen. */
  rows: Item[];
  isRemoved: (item: Item) => boolean;
  remove: (item: Item) => void;
  undo: (item: Item) => Promise<void>;
}

export function useRemovals<Item extends { id: string }>({
  items = [],
  isSame,
  ...requests
}: Kind<Item>): Removals<Item> {
  const [removals, setRemovals] = useState<{ item: Item; index: number; request: Promise<unknown> }[]>([]);
  useOnReturn(() => setRemovals([]));
  const removalOf = ({ id }: Item) => removals.find(({ item }) => item.id === id);
  const forget = ({ id }: Item): void => setRemovals(all => all.filter(({ item }) => item.id !== id));

  const rows = [...items];
  for (const { item, index } of [...removals].sort((a, b) => a.index - b.index))
    if (!items.some(other => isSame(other, item))) rows.splice(index, 0, item);

  function remove(item: Item): void {
    const request = requests.remove(item).then(({ error }) => {
      // An item that is gone already is as the member wants it.
      if (!error || isGone(error)) return;
      forget(item);
      toastError(apiError(error).message);
    });
    setRemovals(all => [
      ...all.filter(other => !isSame(other.item, item)),
      { item, index: rows.indexOf(item), request },
    ]);
  }

  async function undo(item: Item): Promise<void> {
    // Otherwise the new item could reach the server while the old one is still there.
    await removalOf(item)?.request;
    const { error } = await requests.restore(item);
    const { code, message } = apiError(error);
    if (error && code !== 'refusal.alreadyWished') toastError(message);
    else forget(item);
  }

  return { rows, isRemoved: item => removalOf(item) !== undefined, remove, undo };
}
