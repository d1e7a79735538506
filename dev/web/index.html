<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Surimono</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      /* As on a phone, only fields and `selectable` text can be selected. Elsewhere, a tap would
         leave an invisible caret, which Chromium resolves again after every style change. */
      body {
        user-select: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      /* Text fields draw their own focus border, as they do on a phone. */
      input,
      textarea,
      [role='dialog'] [tabindex='-1'] {
        outline: none;
      }
      @media (min-width: 900px) {
        html {
          display: grid;
          place-items: center;
          background: #0e0e10;
        }
        /* The transform makes the frame the containing block of modals. */
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          transform: translate(0);
          border-radius: 28px;
          box-shadow: 0 0 0 8px #36363b;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
