<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Follow your cleaning live, task by task."
    />
    <title>Spruceline</title>
    <link rel="icon" type="image/svg+xml" href="./favicon.svg" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <noscript>Spruceline needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
