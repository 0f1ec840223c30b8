<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Towerhall preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        height: 100vh;
        margin: 0;
        place-items: center;
        background: #cbd5e1;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 36px;
      }
    </style>
  </head>
  <body>
    <iframe title="Towerhall"></iframe>
    <script>
      document.querySelector('iframe').src = `/app.html${location.search}`;
    </script>
  </body>
</html>
