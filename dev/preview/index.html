<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Offing</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      #root:empty::after {
        content: 'Bundling the app. The first time takes about a minute.';
        margin: auto;
        font:
          14px system-ui,
          sans-serif;
      }
      * {
        scrollbar-width: none;
      }
      @keyframes slide-in {
        from {
          transform: translateY(100%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="BUNDLE_URL" defer></script>
  </body>
</html>
