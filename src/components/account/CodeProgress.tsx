import type { ReactNode } from 'react';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { accountApi, useCodeDeliveryQuery } from '#src/utils/api/account';
import { isGone } from '#src/utils/api/http';
import { useT } from '#src/utils/hooks/useT';

const POLL_MS = 1_500;

interface Props {
  requestId: string;
  email: string;
  isRepeat: boolean;
}

/** Says what has become of the mail, and never that it was sent before it was. */
export function CodeProgress({ requestId, email, isRepeat }: Props): ReactNode {
  const t = useT();
  const { currentData, error } = accountApi.endpoints.codeDelivery.useQueryState(requestId);
  // The request is gone once its code or link has been used elsewhere.
  const delivery = isGone(error) ? 'gone' : (currentData?.delivery ?? 'queued');
  useCodeDeliveryQuery(requestId, { pollingInterval: delivery === 'queued' || delivery === 'delayed' ? POLL_MS : 0 });

  if (delivery === 'delayed') return <Notice isError>{t('account.codeDelayed')}</Notice>;
  if (delivery === 'failed') return <Notice isError>{t('account.codeFailed', { email })}</Notice>;
  if (delivery === 'gone') return <Notice>{t('account.codeGone')}</Notice>;
  return (
    <Text tone="muted" aria-live="polite">
      {delivery === 'queued'
        ? t('account.sendingCode', { email })
        : t(isRepeat ? 'account.codeSentAgain' : 'account.codeSent', { email })}
    </Text>
  );
}
