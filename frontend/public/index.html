<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Every pound, from farm to plant." />
    <meta
      name="theme-color"
      content="#FFF8F3"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#17110E"
      media="(prefers-color-scheme: dark)"
    />
    <title>Milkshed</title>
    <style>
      /* The palette's page colours, which show until the app has loaded. */
      html {
        color-scheme: light dark;
        background-color: #fff8f3;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background-color: #17110e;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      /* Screens scroll themselves, and a pull must not reload a half-typed ticket. */
      html,
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript
      >Milkshed needs JavaScript. Turn it on and reload this page.</noscript
    >
    <div id="root"></div>
  </body>
</html>
