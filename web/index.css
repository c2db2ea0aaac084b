@font-face {
  font-family: Feather;
  src: url('react-native-vector-icons/Fonts/Feather.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Lists scroll inside the app and have their own pull to refresh. */
html,
body {
  background: var(--background);
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* Each line of a text takes its direction from its own words. */
[dir='auto'] {
  unicode-bidi: plaintext;
}

[data-lettering]::before {
  content: attr(data-lettering);
}
