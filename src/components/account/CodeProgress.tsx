import type { ReactNode } from 'react';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { accountApi, useCodeDeliveryQuery } from '#src/utils/api/account';
import { isGone } from '#src/utils/api/http';

const POLL_MS = 1_500;

interface Props {
  requestId: string;
  email: string;
  isRepeat: boolean;
}

/** Says what has become of the mail, and never that it was sent before it was. */
export function CodeProgress({ requestId, email, isRepeat }: Props): ReactNode {
  const { currentData, error } = accountApi.endpoints.codeDelivery.useQueryState(requestId);
  // The request is gone once its code or link has been used elsewhere.
  const delivery = isGone(error) ? 'gone' : (currentData?.delivery ?? 'queued');
  useCodeDeliveryQuery(requestId, { pollingInterval: delivery === 'queued' || delivery === 'delayed' ? POLL_MS : 0 });

  if (delivery === 'delayed')
    return (
      <Notice isError>
        Our e-mail is not going out at the moment. We keep trying to send your code for ten minutes.
      </Notice>
    );
  if (delivery === 'failed')
    return <Notice isError>{`We could not send a code to ${email}. Check the address and try again.`}</Notice>;
  if (delivery === 'gone') return <Notice>This code has been used or has expired. Ask for a new one.</Notice>;
  return (
    <Text tone="muted" aria-live="polite">
      {delivery === 'queued'
        ? `Sending a code to ${email}…`
        : `We sent ${isRepeat ? 'another e-mail with a' : 'a six-digit'} code to ${email}.`}
    </Text>
  );
}
