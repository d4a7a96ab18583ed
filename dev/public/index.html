<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #000;
        color-scheme: dark;
        user-select: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }

      /* iOS draws no focus outline and reserves no space for a scrollbar. */
      * {
        outline: none;
        scrollbar-width: none;
      }
      /* As on iOS, a text in a row shrinks only if its style says so, and then below its longest word. */
      :where([dir='auto']) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
      }
      /* As on iOS, a covered screen keeps its layout, which its list measures. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* The switch of iOS, in place of the Android style of react-native-web. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> input[role='switch']) > :first-child {
        height: 100%;
        border-radius: 16px !important;
      }
      div:has(> input[role='switch']) > :nth-child(2) {
        top: 2px;
        left: 2px;
        width: 27px !important;
        height: 27px !important;
        margin: 0 !important;
        background: #fff !important;
      }
      div:has(> input[role='switch']:checked) > :nth-child(2) {
        left: 22px;
      }
      div:has(> input[role='switch']:disabled) {
        opacity: 0.5;
      }
      /* The control panel is a desktop page, so it keeps its keyboard focus. */
      .workbench :focus-visible {
        outline: 2px solid #fff;
      }

      /*
       * A page cannot set env(safe-area-inset-*). These rules override the
       * padding through which SafeAreaProvider measures those values.
       */
      [style*='safe-area-inset-top'] {
        padding-top: max(env(safe-area-inset-top), 12px) !important;
      }
      .simulated-phone [style*='safe-area-inset-top'] {
        padding: 59px 0 34px !important;
      }
      /* An iPhone with a Home button. */
      @media (max-height: 736px) {
        .simulated-phone [style*='safe-area-inset-top'] {
          padding: 20px 0 0 !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
