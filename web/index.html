<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Game Classifieds</title>
    <link rel="icon" href="/icons/any-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/maskable-192.png" />
    <style>
      /* Built into the page, so that it paints without a second request. */
      @import './index.css';
      @import './firstView.css';
    </style>
  </head>
  <body>
    <div id="root"></div>
    <noscript></noscript>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
