<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pauta</title>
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
      * {
        scrollbar-width: none;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role='switch']:checked) {
        background-color: #fff !important;
      }
      #conditions {
        position: fixed;
        top: 0;
        left: 50%;
        z-index: 99999;
        translate: -50%;
        padding: 2px 10px;
        border-radius: 0 0 8px 8px;
        background: #111827e6;
        color: #fff;
        font: 11px/1.6 sans-serif;
      }
      #conditions label {
        display: flex;
        justify-content: space-between;
        gap: 12px;
        margin: 6px 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // Takes `seed` out of the address before the router reads it, so that a reload keeps the data.
      {
        const url = new URL(location.href);
        document.documentElement.dataset.seed = url.searchParams.get('seed') ?? '';
        url.searchParams.delete('seed');
        history.replaceState(null, '', url);
      }
    </script>
    <script src="/vendor/sql.js/dist/sql-wasm-browser.js"></script>
    <script src="BUNDLE_URL"></script>
  </body>
</html>
