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

/* Until the app's code arrives, or if it does not. */
#sign {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  padding: 16px;
  font-family: system-ui, sans-serif;
  text-align: center;
}
#sign h1 {
  margin: 0;
  font-size: 1.125rem;
}
#sign button {
  min-height: 48px;
  padding: 0 24px;
  font: inherit;
}
#sign .waiting {
  animation: unseen 1s step-end;
}
@keyframes unseen {
  from {
    /* Or its fonts would be loaded ahead of the app's code. */
    content-visibility: hidden;
    visibility: hidden;
  }
}
.failed .waiting,
html:not(.failed) .failure,
html:not([lang='en']) #sign [lang='en'],
html:not([lang='zh-Hant']) #sign [lang='zh-Hant'],
html:not([lang='zh-Hans']) #sign [lang='zh-Hans'] {
  display: none;
}

/* Grows with its text, as a phone's multiline field does. */
textarea {
  field-sizing: content;
}

/* A double tap would select a control's label, which a phone never does. */
button,
[role='tab'],
[role='checkbox'] {
  -webkit-user-select: none;
  user-select: none;
}
