<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <meta
      name="theme-color"
      media="(prefers-color-scheme: light)"
      content="#FFFFFF"
    />
    <meta
      name="theme-color"
      media="(prefers-color-scheme: dark)"
      content="#0B0D26"
    />
    <style>
      @font-face {
        font-family: Montserrat-Medium;
        src: url("/fonts/Montserrat-Medium.ttf");
        font-display: swap;
      }
      @font-face {
        font-family: Montserrat-Bold;
        src: url("/fonts/Montserrat-Bold.ttf");
        font-display: swap;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0b0d26;
        }
      }
      /* The app fills the window, and scrolls inside its pages. */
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
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
