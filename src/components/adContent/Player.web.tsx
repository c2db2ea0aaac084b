import type { ReactNode } from 'react';
import { useT } from '#src/utils/hooks/useT';

export function Player({ url }: { url: string }): ReactNode {
  const t = useT();
  return <iframe title={t('game.videoFrame')} src={url} allow="autoplay; fullscreen" style={{ flex: 1, border: 0 }} />;
}
