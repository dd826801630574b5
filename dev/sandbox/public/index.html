<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pennyburrow sandbox</title>
    <link rel="icon" href="/assets/favicon.png" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/layout.css" />
    <script src="/page.js" defer></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
