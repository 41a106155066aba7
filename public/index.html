<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The app fills the window and scrolls inside it. */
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

      /* The theme's background, until the app has loaded. */
      html {
        background: #f5f6fa;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0a0b0d;
        }
      }

      /* Both colors have 3:1 contrast in either theme. A component's own outline takes priority. */
      :where(:focus-visible) {
        outline: 2px solid #7275f0;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #7b8496 transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Firmkin needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
