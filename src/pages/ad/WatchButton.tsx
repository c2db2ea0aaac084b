import type { ReactNode } from 'react';
import { IconButton } from '#src/components/ui/Button';
import { useFollow } from '#src/components/wishlist/useFollow';
import { useWatchAdMutation, useWatchedQuery } from '#src/utils/api/saved';
import { toast } from '#src/utils/device/toast';
import { useT } from '#src/utils/hooks/useT';
import { useUser } from '#src/utils/state/store';
import { useColors } from '#src/utils/theme/useTheme';

export function WatchButton({ adId }: { adId: string }): ReactNode {
  const t = useT();
  const colors = useColors();
  const [watchAd] = useWatchAdMutation();
  const { follow, busy, sheet } = useFollow(t('adPage.watch'), t('adPage.signInToWatch'));
  const { currentData } = useWatchedQuery(undefined, { skip: !useUser(), refetchOnFocus: true });
  const isOn = currentData?.items.some(({ id }) => id === adId) ?? false;

  async function save(): Promise<{ error?: unknown }> {
    const outcome = await watchAd({ id: adId, isOn: !isOn });
    if (!outcome.error && !isOn) toast(t('adPage.watching'));
    return outcome;
  }
  return (
    <>
      <IconButton
        role="switch"
        label={t('adPage.watch')}
        icon="heart"
        tone={isOn ? 'onAccent' : undefined}
        aria-checked={isOn}
        aria-busy={busy}
        onPress={() => follow(save)}
        style={isOn && { backgroundColor: colors.accent }}
      />
      {sheet}
    </>
  );
}
