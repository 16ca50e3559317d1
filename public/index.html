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
      /* What React Native takes for granted, for src/shared/components/basics/elements.web.jsx. */
      .as-view,
      .as-text {
        position: relative;
        box-sizing: border-box;
        border: 0 solid;
      }
      .as-view {
        z-index: 0;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      .as-pressable {
        margin: 0;
        padding: 0;
        background: none;
        touch-action: manipulation;
      }
      .as-pressable:enabled {
        cursor: pointer;
      }
      .as-text {
        display: inline;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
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
