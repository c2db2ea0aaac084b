import type { ReactNode } from 'react';

export function Player({ url }: { url: string }): ReactNode {
  return <iframe title="Game video" src={url} allow="autoplay; fullscreen" style={{ flex: 1, border: 0 }} />;
}
