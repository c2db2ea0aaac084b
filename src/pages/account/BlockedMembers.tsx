import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { MemberLink } from '../../components/MemberLink';
import { Notice } from '../../components/Notice';
import { UnblockButton } from '../../components/safety/UnblockButton';
import { Heading } from '../../components/Text';
import { apiError } from '../../utils/api/http';
import { useBlocksInfiniteQuery } from '../../utils/api/safety';

/** Nothing at all for a member who has blocked nobody. */
export function BlockedMembers(): ReactNode {
  const query = useBlocksInfiniteQuery(undefined, { refetchOnFocus: true });
  const blocks = query.data?.pages.flatMap(page => page.items) ?? [];
  if (blocks.length === 0) return null;
  return (
    <Stack gap="s">
      <Heading>Blocked members</Heading>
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
        <Button look="quiet" label="Show more" busy={query.isFetchingNextPage} onPress={() => query.fetchNextPage()} />
      )}
    </Stack>
  );
}
