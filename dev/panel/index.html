<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Offing preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        font:
          14px system-ui,
          sans-serif;
      }
      body {
        display: flex;
        justify-content: center;
        gap: 40px;
        margin: 24px;
      }
      iframe {
        flex: none;
        width: 390px;
        height: min(844px, 100vh - 68px);
        border: 10px solid #11161d;
        border-radius: 52px;
      }
      aside {
        width: 280px;
      }
      h1 {
        font-size: 20px;
      }
      fieldset {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
        margin: 20px 0;
        padding: 0;
        border: 0;
      }
      legend {
        margin-bottom: 8px;
        padding: 0;
        font-weight: 600;
      }
      button {
        padding: 7px 12px;
        border: 0;
        border-radius: 16px;
        background: #8883;
        font: inherit;
        cursor: pointer;
      }
      button[aria-pressed='true'] {
        background: #0a66d0;
        color: white;
      }
      output {
        width: 100%;
        opacity: 0.7;
      }
    </style>
  </head>
  <body>
    <iframe title="Offing" src="/"></iframe>
    <aside></aside>
    <script src="/panel.js"></script>
  </body>
</html>
