<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mastwatch preview</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #211d1d;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea,
      [tabindex='-1'] {
        outline: none;
      }

      /* An inactive screen keeps its layout, as on a phone. With no layout, FlashList measures its
         rows as 0 high and renders all of them. */
      #root div[style*='display: none'] {
        display: flex !important;
      }

      #root div[style*='display: none'],
      #root div[style*='display: none'] * {
        visibility: hidden !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
