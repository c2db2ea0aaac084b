import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useRenewAdsMutation } from '#src/utils/api/ads';
import { apiError } from '#src/utils/api/http';
import { toast, toastError } from '#src/utils/device/toast';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { AD_LIFETIME_DAYS } from '#src/utils/rules/ad/adStates';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

/** Says how many ads have expired, and renews them; nothing at all while there are none. */
export function ExpiredAds({ count }: { count: number }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [renewAds, { isLoading }] = useRenewAdsMutation();
  if (count === 0) return null;

  async function renew(): Promise<void> {
    const { error } = await renewAds();
    if (error) return toastError(apiError(error).message);
    toast(t('myAdsPage.renewed', { days: AD_LIFETIME_DAYS }));
    // A long renewal may end after the seller has gone elsewhere.
    if (navigation.isFocused()) showTab(navigation, { screen: 'MyAds', params: { tab: 'active' } });
  }

  return (
    <Row wrap gap="m" style={styles.box}>
      <Stack style={styles.words}>
        <Text strong>{t('ad.expiredCount', { count })}</Text>
        <Text size="small" tone="muted">
          {t('myAdsPage.lifetime', { days: AD_LIFETIME_DAYS })}
        </Text>
      </Stack>
      <Button label={t('myAdsPage.renewAll')} busy={isLoading} onPress={renew} />
    </Row>
  );
}

const useStyles = themed(colors => ({
  box: { marginBottom: SPACE.xl, padding: SPACE.m, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}));
