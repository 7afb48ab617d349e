<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Country Visit Tracker</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
    <script>
      {
        // AsyncStorage's copy of the settings, for the page until the app's code arrives.
        const page = document.documentElement;
        const locale = localStorage.getItem('language') ?? navigator.language;
        page.dataset.scheme = localStorage.getItem('theme');
        if (/^(zh|yue)\b/.test(locale)) {
          page.lang = /^(?!.*Hans).*(Hant|TW|HK|MO|yue)/.test(locale)
            ? 'zh-Hant'
            : 'zh-Hans';
        }
        addEventListener(
          'error',
          ({ target }) =>
            target.tagName === 'SCRIPT' && page.classList.add('failed'),
          true,
        );
      }
    </script>
  </head>
  <body>
    <main id="root"></main>
    <div id="sign" role="status">
      <p class="waiting">{{opening}}</p>
      <h1 class="failure">{{download}}</h1>
      <p class="failure">{{downloadDetail}}</p>
      <button class="failure" onclick="location.reload()">{{retry}}</button>
    </div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
