<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- Restricts all requests to loopback, including those of pages in the WebView stand-in. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src http://127.0.0.1:* http://localhost:* ws://127.0.0.1:* ws://localhost:* blob: data: 'unsafe-inline' 'unsafe-eval'"
    />
    <title>Roundout</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./base.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
