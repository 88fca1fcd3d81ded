<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="api-url" content="%API_URL%" />
    <title>Afterword</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/fonts/inter.css" />
    <link rel="stylesheet" href="/page.css" />
    <script defer src="%BUNDLE_URL%"></script>
  </head>
  <body>
    <noscript>Afterword needs JavaScript to run.</noscript>
    <div id="root"></div>
  </body>
</html>
