<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Tactwell</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main class="inactive">
      <p>Tactwell is open in another tab, so this one has stopped.</p>
      <a href="/">Use it here</a>
    </main>
  </body>
</html>
