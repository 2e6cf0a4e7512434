<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kilopost preview</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/roboto/400.css" />
    <link rel="stylesheet" href="/roboto/500.css" />
    <link rel="stylesheet" href="/roboto/600.css" />
    <link rel="stylesheet" href="/roboto/700.css" />
    <link rel="stylesheet" href="/roboto/800.css" />
    <link rel="stylesheet" href="/leaflet/leaflet.css" />
    <link rel="stylesheet" href="/phone-screen.css" />
    <link rel="stylesheet" href="/desktop-page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script
      src="/dev/preview/index.bundle?platform=web&dev=true"
      onerror="
        document.body.textContent =
          'The bundle failed to build. The output of npm run dev names the cause.'
      "
    ></script>
  </body>
</html>
