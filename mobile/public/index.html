<!doctype html>
<html lang="en" class="dark">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#111318" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #111318;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      svg {
        flex-shrink: 0;
      }
      textarea {
        resize: none;
      }
      :focus-visible {
        outline: 2px solid #968ff8;
        outline-offset: -2px;
      }
      /* Focusing a field in a sheet that is still sliding in would otherwise scroll the sheet's frame. */
      [data-testid='sheet-frame'] > div {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
