import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { ErrorState } from '#src/components/ui/EmptyState';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Spinner } from '#src/components/ui/Spinner';
import { Text } from '#src/components/ui/Text';
import { useDevicesQuery, useSignOutOthersMutation } from '#src/utils/api/account';
import { toast } from '#src/utils/device/toast';
import { dayName, longDate } from '#src/utils/format/time';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import type { Device } from '#src/utils/rules/member/accountViews';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';

function nameOf(t: Translator, { browser, system }: Device): string {
  if (!system) return browser ?? t('accountPage.unknownDevice');
  return t('accountPage.deviceName', { program: browser ?? t('accountPage.app'), system });
}

export function Devices(): ReactNode {
  const t = useT();
  const { currentData, error, refetch } = useDevicesQuery(undefined, { refetchOnFocus: true });
  const [signOutOthers] = useSignOutOthersMutation();
  const { busy, failure, submit } = useSubmit();
  if (!currentData) return error ? <ErrorState error={error} onRetry={refetch} /> : <Spinner />;

  async function endOthers(): Promise<void> {
    await signOutOthers().unwrap();
    toast(t('accountPage.othersSignedOut'));
  }

  return (
    <>
      {currentData.items.map((device, index) => (
        <Row key={index} gap="m">
          <Icon name={/Android|iOS/.test(device.system ?? '') ? 'smartphone' : 'monitor'} tone="muted" />
          <Stack fill>
            <Text strong>{nameOf(t, device)}</Text>
            <Text size="small" tone={device.isCurrent ? 'accent' : 'muted'}>
              {dotted(
                device.isCurrent
                  ? t('accountPage.thisDevice')
                  : t('accountPage.lastUsed', { day: dayName(t, device.seenAt) }),
                t('accountPage.signedInOn', { date: longDate(t, device.createdAt) }),
              )}
            </Text>
          </Stack>
        </Row>
      ))}
      <Notice isError>{failure}</Notice>
      {currentData.items.length > 1 && (
        <Button
          look="secondary"
          icon="log-out"
          label={t('accountPage.signOutOthers')}
          busy={busy}
          onPress={() => submit(endOthers)}
        />
      )}
    </>
  );
}
