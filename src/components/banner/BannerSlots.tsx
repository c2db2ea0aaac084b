import { createContext, type ReactNode, useContext, useMemo, useState } from 'react';
import { type CellRendererProps, View } from 'react-native';
import { useBannerSource } from '#src/utils/device/banners';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { useIsOffline } from '#src/utils/state/store';
import { BannerSlot, type SlotSettings } from './BannerSlot';
import { SlotHistory } from './SlotHistory';

const CARDS_PER_BANNER = 8;

const Slots = createContext<(SlotSettings & { columns: number; source: string }) | null>(null);

interface Props {
  columns: number;
  width: number;
  /** Another search gives the slots that failed another try. */
  search: unknown;
  children: ReactNode;
}

/** Goes around a grid whose cells are `RowWithBanner`. */
export function BannerSlots({ columns, width, search, children }: Props): ReactNode {
  const source = useBannerSource();
  const isOffline = useIsOffline();
  const [history] = useState(() => new SlotHistory());
  const round = JSON.stringify([source, search, isOffline]);
  const slots = useMemo(
    () => (source === null ? null : { source, columns, width, history, round, isOffline }),
    [source, columns, width, history, round, isOffline],
  );
  return <Slots value={slots}>{children}</Slots>;
}

/** A list with columns has no full-width items, but each row's cell is that wide, so the slot shares the cell. */
export function RowWithBanner({
  index,
  item,
  children,
  style,
  onLayout,
  onFocusCapture,
}: CellRendererProps<Card>): ReactNode {
  const slots = useContext(Slots);
  // With columns, `item` is really the row's cards.
  const slot = slots ? (index * slots.columns + [item].flat().length) / CARDS_PER_BANNER : 0;
  const events = { onLayout, onFocusCapture };
  return (
    <View style={style} {...events}>
      {children}
      {slots && Number.isInteger(slot) && <BannerSlot key={slots.source} slot={slot} settings={slots} />}
    </View>
  );
}
