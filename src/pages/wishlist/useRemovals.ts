import { useCallback, useState } from 'react';
import { apiError } from '#src/utils/api/http';
import { useAddWishMutation, useRemoveWishMutation } from '#src/utils/api/wishlist';
import { toastError } from '#src/utils/device/toast';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import type { WishlistItem } from '#src/utils/rules/wish/wishViews';

interface Removal {
  item: WishlistItem;
  request: Promise<unknown>;
}

export interface Removals {
  /** The items, with the removed ones still in their places until the member leaves the screen. */
  rows?: WishlistItem[];
  isRemoved: (item: WishlistItem) => boolean;
  remove: (item: WishlistItem) => void;
  undo: (item: WishlistItem) => Promise<void>;
}

export function useRemovals(items?: WishlistItem[]): Removals {
  const [removeWish] = useRemoveWishMutation();
  const [addWish] = useAddWishMutation();
  const [removals, setRemovals] = useState<Removal[]>([]);
  useOnReturn(useCallback(() => setRemovals([]), []));
  const removalOf = ({ id }: WishlistItem): Removal | undefined => removals.find(({ item }) => item.id === id);
  const forget = ({ id }: WishlistItem): void => setRemovals(all => all.filter(({ item }) => item.id !== id));

  function remove(item: WishlistItem): void {
    const request = removeWish(item.id).then(({ error }) => {
      if (!error) return;
      forget(item);
      toastError(apiError(error).message);
    });
    setRemovals(all => [...all.filter(other => !isSameWish(other.item, item)), { item, request }]);
  }

  async function undo(item: WishlistItem): Promise<void> {
    // Otherwise the new item could reach the server while the old one is still there.
    await removalOf(item)?.request;
    const { gameId, platformId, maxPrice, maxKm, alertsOn } = item;
    const { error } = await addWish({ gameId, platformId, maxPrice, maxKm, alertsOn });
    const { code, message } = apiError(error);
    if (error && code !== 'refusal.alreadyWished') toastError(message);
    else forget(item);
  }

  const gone = removals.map(({ item }) => item).filter(item => !items?.some(other => isSameWish(other, item)));
  const rows = items && [...items, ...gone].sort((a, b) => Number(b.id) - Number(a.id));
  return { rows, isRemoved: item => removalOf(item) !== undefined, remove, undo };
}

function isSameWish(a: WishlistItem, b: WishlistItem): boolean {
  return a.gameId === b.gameId && a.platformId === b.platformId;
}
