import { Component, memo, useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { Banner } from './Banner';
import type { SlotHistory } from './SlotHistory';

const HEIGHT = 100;
const GIVE_UP_MS = 10_000;

export interface SlotSettings {
  width: number;
  history: SlotHistory;
  /** A slot that has failed asks again only once this has changed. */
  round: string;
  isOffline: boolean;
}

/** Takes its room before the banner comes, unless none is likely to, so that either outcome seldom moves a card. */
export const BannerSlot = memo(function BannerSlot({
  slot,
  settings,
}: {
  slot: number;
  settings: SlotSettings;
}): ReactNode {
  const t = useT();
  const { width, history, round, isOffline } = settings;
  const styles = useStyles();
  const [isExpected] = useState(() => history.expectsBanner(slot, isOffline));
  const [failedIn, setFailedIn] = useState(() => history.failedIn(slot));
  const [hasLoaded, setLoaded] = useState(false);
  const isWaiting = !hasLoaded && failedIn !== round;

  function show(): void {
    history.record(slot, null);
    setLoaded(true);
  }
  // A timer that fires late must not take away a banner that has loaded meanwhile.
  const giveUp = useCallback(() => {
    history.record(slot, round);
    setFailedIn(round);
  }, [history, slot, round]);
  function collapse(): void {
    giveUp();
    setLoaded(false);
  }
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(giveUp, GIVE_UP_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, giveUp]);

  if (!hasLoaded && !isWaiting) return null;
  const hasRoom = hasLoaded || (isExpected && failedIn === null);
  return (
    <View aria-hidden={!hasLoaded} style={hasRoom ? styles.open : styles.collapsed}>
      {hasRoom && (
        <Text size="caption" tone="muted">
          {t('ui.advertisement')}
        </Text>
      )}
      <View style={styles.frame}>
        <Guard onCrash={collapse}>
          <Banner
            width={width}
            height={HEIGHT}
            hasLoaded={hasLoaded}
            onLoad={show}
            // AdMob renews a banner by itself, and keeps the old one if that fails.
            onError={() => hasLoaded || collapse()}
          />
        </Guard>
      </View>
    </View>
  );
});

/** Keeps a banner that cannot be drawn from taking the screen with it. */
class Guard extends Component<{ onCrash: () => void; children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(): void {
    this.props.onCrash();
  }

  render(): ReactNode {
    return this.state.hasCrashed ? null : this.props.children;
  }
}

const useStyles = themed(colors => ({
  open: { gap: SPACE.xs, paddingVertical: SPACE.m },
  collapsed: { height: 0, overflow: 'hidden' },
  frame: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cover,
    backgroundColor: colors.fill,
  },
}));
