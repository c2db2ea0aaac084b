import type { ReactNode } from 'react';
import { MemberLink } from '#src/components/member/MemberLink';
import { UnblockButton } from '#src/components/safety/UnblockButton';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Heading } from '#src/components/ui/Text';
import { apiError } from '#src/utils/api/http';
import { useBlocksInfiniteQuery } from '#src/utils/api/safety';
import { useT } from '#src/utils/hooks/useT';

/** Nothing at all for a member who has blocked nobody. */
export function BlockedMembers(): ReactNode {
  const t = useT();
  const query = useBlocksInfiniteQuery(undefined, { refetchOnFocus: true });
  const blocks = query.data?.pages.flatMap(page => page.items) ?? [];
  if (blocks.length === 0) return null;
  return (
    <Stack gap="s">
      <Heading>{t('accountPage.blocked')}</Heading>
      {blocks.map(({ id, displayName }) => (
        <Row key={id}>
          <Stack fill>
            <MemberLink id={id} name={displayName} />
          </Stack>
          <UnblockButton id={id} name={displayName} />
        </Row>
      ))}
      {query.isFetchNextPageError && <Notice isError>{apiError(query.error).message}</Notice>}
      {query.hasNextPage && (
        <Button
          look="quiet"
          label={t('ui.showMore')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Stack>
  );
}
