<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Pramble preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./controls/controls.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./controls/main.tsx"></script>
  </body>
</html>
