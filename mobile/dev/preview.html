<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Feltnight phone preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        min-width: 0;
        margin: 0;
        background: #28282c;
      }
      input,
      textarea {
        outline: none;
      }
      /* As on a phone: a multiline input grows with its text, and a switch's thumb is white. */
      textarea {
        field-sizing: content;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web"></script>
  </body>
</html>
