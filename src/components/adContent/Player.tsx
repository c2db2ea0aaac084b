import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { APP_ID } from '#src/utils/device/appId';

/** YouTube wants an app's id as the Referer of an embed, so the frame sits in a page with that address. */
export function Player({ url }: { url: string }): ReactNode {
  const html = `<meta name="viewport" content="width=device-width"><body style="margin:0;background:#000"><iframe src="${url}" allow="autoplay; fullscreen" referrerpolicy="strict-origin-when-cross-origin" style="width:100%;height:100%;border:0"></iframe>`;
  return (
    <WebView
      source={{ html, baseUrl: `https://${APP_ID}` }}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
    />
  );
}
