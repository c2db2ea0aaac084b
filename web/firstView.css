/* What the server writes into a shared page (server/features/pages/previews), placed where the app will draw it. */
#first-view {
  position: fixed;
  inset: 0;
  z-index: 1;
  overflow-y: auto;
  color: var(--text);
  background: var(--background);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere;
}

/* The app lays itself out underneath, out of reach of keys and screen readers. The navigator sets its own value. */
#first-view ~ #root * {
  visibility: hidden !important;
}

:where(#first-view) {
  & * {
    box-sizing: border-box;
    margin: 0;
    min-width: 0;
  }

  & header a,
  & main {
    max-width: var(--width-page);
    margin: 0 auto;
    padding: 0 var(--space-l);
  }

  & header a {
    display: flex;
    align-items: center;
    height: 56px;
    color: inherit;
    text-decoration: none;
  }

  & :is(header a, h1) {
    font-size: var(--size-heading);
    line-height: var(--line-heading);
    font-weight: 600;
  }

  & :is(.title, .price) {
    font-size: var(--size-title);
    line-height: var(--line-title);
    font-weight: 600;
    font-variant-numeric: tabular-nums;
  }

  & :is(.strong, dt) {
    font-size: var(--size-body);
    line-height: var(--line-body);
    font-weight: 600;
  }

  & .muted {
    font-size: var(--size-small);
    line-height: var(--line-small);
    color: var(--muted);
  }

  & .badge {
    justify-self: start;
    padding: var(--space-xs) var(--space-s);
    border-radius: var(--radius-full);
    font-size: var(--size-caption);
    line-height: var(--line-caption);
    font-weight: 600;
    color: var(--background);
    background: var(--text);
  }

  & :is(.columns, .details) {
    display: grid;
    align-items: start;
    gap: var(--space-l);
  }

  & :is(.stage, .cover, .thumbnails span) {
    position: relative;
    flex: none;
    overflow: hidden;
    border-radius: var(--radius-cover);
    background: var(--fill);
  }

  & img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }

  & .stage {
    display: grid;
    place-items: center;
    aspect-ratio: 4 / 3;
  }

  & .screenshot {
    aspect-ratio: 16 / 9;
  }

  & .cover {
    width: 96px;
    aspect-ratio: 3 / 4;
  }

  & .plain > .cover {
    display: none;
    width: 240px;
  }

  & .thumbnails {
    display: flex;
    gap: var(--space-s);
    margin-top: var(--space-s);
    overflow: hidden;
  }

  & .thumbnails span {
    width: 64px;
    height: 48px;
  }

  & .summary {
    display: flex;
    align-items: center;
    gap: var(--space-l);
  }

  & .summary > :last-child {
    display: grid;
    gap: var(--space-xs);
  }

  & main > .summary {
    padding-top: var(--space-m);
  }

  & .disc {
    flex: none;
    width: 64px;
  }

  & .buttons {
    display: grid;
    gap: var(--space-s);
  }

  & :is(.disc, .buttons span) {
    height: 48px;
    border-radius: var(--radius-full);
    background: var(--fill);
  }

  & .summary .disc {
    height: 64px;
  }

  & dl {
    padding: var(--space-l);
    border-radius: var(--radius-sheet);
    background: var(--surface);
  }

  & dd + dt {
    margin-top: var(--space-l);
  }

  & form {
    display: flex;
    align-items: center;
    gap: var(--space-s);
  }

  & form h1 {
    display: none;
    padding-right: var(--space-s);
  }

  & input {
    flex: 1;
    height: 50px;
    padding: 0 var(--space-l) 0 44px;
    border: 1px solid var(--outline);
    border-radius: var(--radius-full);
    font: inherit;
    color: inherit;
    background: var(--surface);
  }

  & form span {
    width: 106px;
    height: 48px;
    border-radius: var(--radius-full);
    background: var(--fill);
  }

  & a {
    color: inherit;
    text-decoration: none;
  }

  & nav {
    display: flex;
    align-items: center;
    gap: var(--space-s);
    height: 48px;
    margin: var(--space-xs) calc(-1 * var(--space-l)) 0 0;
    overflow: hidden;
  }

  & :is(nav a, .small) {
    font-size: var(--size-small);
    line-height: var(--line-small);
  }

  & nav a {
    flex: none;
    padding: var(--space-s) var(--space-m);
    border-radius: var(--radius-full);
    font-weight: 600;
    background: var(--fill);
  }

  & .caption {
    font-size: var(--size-caption);
    line-height: var(--line-caption);
    color: var(--muted);
  }

  & .note {
    padding-bottom: var(--space-xs);
  }

  & .cards {
    display: grid;
    column-gap: var(--space-xxl);
  }

  & .cards a {
    display: flex;
    align-items: center;
    gap: var(--space-m);
    padding: var(--space-s) 0 calc(var(--space-s) - 1px);
    border-bottom: 1px solid var(--fill);
  }

  & .cards .cover {
    width: 72px;
  }

  & .cards p {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 1;
    overflow: hidden;
  }

  & .cards .small {
    -webkit-line-clamp: 2;
  }

  /* On a phone the first button is in the bottom bar. */
  @media (max-width: 799.9px) {
    & .buttons :first-child {
      display: none;
    }
  }

  @media (min-width: 800px) {
    & header {
      margin-bottom: 56px;
      border-bottom: 1px solid var(--fill);
      background: var(--surface);
    }

    & header a {
      height: 64px;
    }

    & .columns {
      grid-template-columns: 1.3fr 1fr;
      gap: var(--space-xxl);
    }

    & .plain {
      grid-template-columns: auto minmax(0, var(--width-form));
      justify-content: start;
    }

    & .plain > .cover,
    & form h1 {
      display: block;
    }

    & .plain .summary .cover {
      display: none;
    }

    &.browse header {
      margin-bottom: var(--space-s);
    }

    & form {
      height: 56px;
      margin-right: 114px;
    }

    & nav {
      margin-top: 0;
    }

    & .cards {
      grid-template-columns: 1fr 1fr;
    }

    & .cards .cover {
      width: 84px;
    }
  }
}
