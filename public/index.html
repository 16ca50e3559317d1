<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <!-- fonts -->
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        /* Or a change of the page's `lang` lays out every word a second time. */
        -webkit-locale: auto;
      }
      /* A tab that is not in front would still be laid out, painted and reached by the keyboard. */
      [aria-hidden="true"] [role="main"] {
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Daily Briefing needs JavaScript. Для работы нужен JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
