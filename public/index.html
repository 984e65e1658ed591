<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="referrer" content="no-referrer" />
    <title>Take Log</title>
    <script>
      // The stored theme, before the first paint.
      document.documentElement.dataset.theme = localStorage.getItem('theme') ?? 'system';
    </script>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f7f6f2, #151514);
      }
      html[data-theme='light'] {
        color-scheme: light;
      }
      html[data-theme='dark'] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Shows while a slow device is still loading the scripts. */
      #root:empty::before {
        content: 'Opening Take Log…';
        margin: auto;
        font-family: system-ui, sans-serif;
        animation: appear 1ms 300ms backwards;
      }
      @keyframes appear {
        from {
          opacity: 0;
        }
      }
      /* The router hides a covered screen with display: none. Its list would then measure every row as
         0 high, and draw them all. This hides it and keeps its size. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      /* A field's caret shows its focus, and a panel is not a control. */
      input:not([type='date']),
      textarea,
      [tabindex='-1'] {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      #announcements {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
        white-space: nowrap;
        contain: strict;
      }
    </style>
  </head>
  <body>
    <noscript>Take Log needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" role="status"></div>
  </body>
</html>
