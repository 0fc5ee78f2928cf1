<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Book home and wellness services across Metro Manila." />
    <meta name="theme-color" content="#CFE6FB" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#11233D" media="(prefers-color-scheme: dark)" />
    <title>Ginhawa</title>
    <link rel="icon" type="image/svg+xml" href="./favicon.svg" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Ginhawa needs JavaScript. Kailangan ng Ginhawa ang JavaScript.</noscript>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
