@import './fonts.css';

html {
  color-scheme: light dark;
}
html[data-scheme='light'] {
  color-scheme: light;
}
html[data-scheme='dark'] {
  color-scheme: dark;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: Canvas;
}

#root {
  display: flex;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
}

/* A phone-width column in a wide window. A phone on its side is not this tall. */
@media (min-width: 600px) and (min-height: 500px) {
  #root {
    max-width: 430px;
    outline: 1px solid color-mix(in srgb, CanvasText 15%, Canvas);
  }
}

/* Grows with its text, as a phone's multiline field does. */
textarea {
  field-sizing: content;
}
