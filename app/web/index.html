<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#3FB9F2" />
    <meta
      name="description"
      content="Book dives, rent gear, read the guide and keep a logbook." />
    <title>Dive Community</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <noscript>Dive Community needs JavaScript.</noscript>
    <div id="root">
      <p class="splash"><b>DIVE</b>community</p>
    </div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
