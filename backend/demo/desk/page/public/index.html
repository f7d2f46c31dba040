<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Demo desk</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="desk.css" />
    <script type="module" src="desk.js"></script>
  </head>
  <body>
    <div id="desk"></div>
  </body>
</html>
