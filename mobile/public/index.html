<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Seen while the script loads. The app replaces it. */
      #splash {
        flex: 1;
        display: grid;
        place-items: center;
        background: #b84a08;
        color: #fff;
        font:
          600 22px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"><div id="splash" role="status">Loading…</div></div>
    <noscript>This app needs JavaScript.</noscript>
  </body>
</html>
