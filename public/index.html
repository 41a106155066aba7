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

      /* The theme's colors, until the app has loaded. */
      html {
        background: #f5f6fa;
      }
      #splash {
        margin: auto;
        padding-bottom: 44px;
        fill: #4f51dd;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0a0b0d;
        }
        #splash {
          fill: #5b5ee8;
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
    <div id="root">
      <!-- The brand mark, where the app's loading screen has it. React replaces it. -->
      <svg id="splash" width="64" height="64" viewBox="0 0 64 64" role="img" aria-label="Loading">
        <rect width="64" height="64" rx="17" />
        <path
          d="M19.5 38.98A7 7 0 0 1 13 32V20a7 7 0 0 1 7-7h12a7 7 0 0 1 7 7v12a7 7 0 0 1-7 7h-1.5M44.5 25.02A7 7 0 0 1 51 32v12a7 7 0 0 1-7 7H32a7 7 0 0 1-7-7V32a7 7 0 0 1 7-7h1.5"
          fill="none"
          stroke="#fff"
          stroke-width="4.5"
          stroke-linecap="round"
        />
      </svg>
    </div>
  </body>
</html>
