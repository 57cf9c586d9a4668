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
      textarea {
        resize: none;
      }
      /* The kit moves the thumb with a `start` style, which browsers do not have. */
      .switch__thumb {
        left: 2px;
        transition: left 150ms;
      }
      [aria-checked='true'] > .switch__thumb {
        left: calc(100% - 30px);
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
