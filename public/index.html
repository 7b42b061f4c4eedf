<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121212" media="(prefers-color-scheme: dark)" />
    <title>Robot Parts</title>
    <link rel="icon" href="/app/icon.svg" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.json" />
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
      }
    </style>
  </head>
  <body>
    <noscript>Robot Parts needs JavaScript.</noscript>
    <div id="root" role="main"></div>
  </body>
</html>
