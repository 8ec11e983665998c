<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Foldback preview</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        color-scheme: dark;
        background: #20242b;
      }
      body {
        display: flex;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
      }
      #root {
        position: relative;
        display: flex;
        flex: 1;
        overflow: hidden;
        user-select: none;
      }
      #root * {
        scrollbar-width: none;
      }
      #root input {
        outline: none;
      }
      #panel {
        display: none;
        width: 340px;
        padding: 8px 24px;
        overflow: auto;
        font: 14px system-ui;
      }
      #panel fieldset {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        margin-block: 16px;
        border: 1px solid #555;
      }
      #panel label {
        display: flex;
        width: 100%;
        justify-content: space-between;
      }
      @media (min-width: 780px) {
        #root {
          flex: 0 0 390px;
          max-height: 844px;
        }
        #panel {
          display: block;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel"></aside>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
