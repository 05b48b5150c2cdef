<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lepta dev console</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/console.css" />
    <script defer src="/console.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
