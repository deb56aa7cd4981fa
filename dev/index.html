<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Lexleaf</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: DMSans-Regular;
        src: url(/assets/assets/fonts/DMSans-Regular.ttf);
      }
      @font-face {
        font-family: DMSans-Medium;
        src: url(/assets/assets/fonts/DMSans-Medium.ttf);
      }
      @font-face {
        font-family: DMSans-Bold;
        src: url(/assets/assets/fonts/DMSans-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }

      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: clip;
      }
      #root {
        display: flex;
      }
      /* Phones have overlay scroll bars, and no focus ring on a text field. */
      body * {
        scrollbar-width: none;
      }
      body input {
        outline: none;
      }
      /* A phone keeps the layout of a covered screen; the web navigators discard it. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      aside {
        display: none;
      }

      @media (min-width: 900px) {
        html {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 48px;
          overflow: hidden;
          background: #27352a;
        }
        /* The transform makes the body contain fixed-position dialogs. */
        body {
          width: 414px;
          height: min(880px, 100% - 48px);
          border-radius: 32px;
          box-shadow: 0 0 0 10px #0b0e0b;
          transform: translateZ(0);
        }
        aside {
          display: block;
          width: 320px;
          color: #f2f4f2;
          font:
            14px DMSans-Regular,
            sans-serif;
        }
        aside h1 {
          font: 21px DMSans-Bold;
        }
        aside h2 {
          margin: 24px 0 10px;
          font: 14px DMSans-Bold;
        }
        aside label {
          margin-right: 16px;
        }
        aside button {
          margin: 0 6px 6px 0;
          padding: 8px 14px;
          border: 0;
          border-radius: 20px;
          background: #415d43;
          color: inherit;
          font: inherit;
          cursor: pointer;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="{{bundleUrl}}"></script>
  </body>
</html>
