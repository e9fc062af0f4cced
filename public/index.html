<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      /* Black before the script has loaded. The app fills the window and does its own scrolling. */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #000;
      }
      #root {
        display: flex;
      }
      body {
        font-synthesis: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
