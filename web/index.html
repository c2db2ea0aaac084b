<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Buy, sell and swap used console games near you." />
    <title>Game Classifieds</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/index.css" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Game Classifieds needs JavaScript.</noscript>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
