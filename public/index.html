<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="preload" as="font" crossorigin href="/fonts/PretendardStd-Regular.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/PretendardStd-Medium.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/PretendardStd-SemiBold.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/PretendardStd-Bold.woff2" />
    <style>
      @font-face {
        font-family: PretendardRegular;
        src: url(/fonts/PretendardStd-Regular.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: PretendardMedium;
        src: url(/fonts/PretendardStd-Medium.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: PretendardSemiBold;
        src: url(/fonts/PretendardStd-SemiBold.woff2);
        font-display: swap;
      }
      @font-face {
        font-family: PretendardBold;
        src: url(/fonts/PretendardStd-Bold.woff2);
        font-display: swap;
      }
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
      }
    </style>
  </head>
  <body>
    <noscript>Daily Briefing needs JavaScript. Для работы нужен JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
