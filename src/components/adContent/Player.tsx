import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { serverUrl } from '../../utils/device/serverUrl';

/** YouTube refuses an embed that sends no Referer, so the frame sits in a page with the app's own origin. */
export function Player({ url }: { url: string }): ReactNode {
  const html = `<meta name="viewport" content="width=device-width"><body style="margin:0;background:#000"><iframe src="${url}" allow="autoplay; fullscreen" referrerpolicy="strict-origin-when-cross-origin" style="width:100%;height:100%;border:0"></iframe>`;
  return (
    <WebView
      source={{ html, baseUrl: serverUrl }}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
    />
  );
}
