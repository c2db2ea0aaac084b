import type { ReactNode } from 'react';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { Cover } from './Cover';

interface Props {
  game: { title: string; coverUrl: string | null; thumbnailUrl?: string | null };
  platformId: PlatformId;
  facts: string;
  trailing?: ReactNode;
  /** A further line, under the facts. */
  children?: ReactNode;
}

export function GameRow({ game, platformId, facts, trailing, children }: Props): ReactNode {
  return (
    <Row gap="m">
      <Cover game={game} platformId={platformId} width={48} />
      <Stack fill>
        <Text strong numberOfLines={2}>
          {game.title}
        </Text>
        <Text size="small" tone="muted" numberOfLines={2}>
          {facts}
        </Text>
        {children}
      </Stack>
      {trailing}
    </Row>
  );
}
