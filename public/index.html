<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- The browser itself refuses any request to another origin. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' 'unsafe-inline' 'unsafe-eval' data: blob:"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <link rel="preload" as="font" crossorigin href="/fonts/Inter-Regular.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/Inter-SemiBold.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/Inter-Bold.woff2" />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url('/fonts/Inter-Regular.woff2');
        font-display: swap;
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url('/fonts/Inter-SemiBold.woff2');
        font-display: swap;
      }
      @font-face {
        font-family: Inter-Bold;
        src: url('/fonts/Inter-Bold.woff2');
        font-display: swap;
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
      @media (prefers-color-scheme: dark) {
        html {
          background: black;
        }
      }
      input {
        text-overflow: ellipsis;
      }
      :focus-visible {
        outline: 2px solid var(--focus-ring);
        outline-offset: 2px;
      }
      /* A text field shows its focus on the box around it, and a page needs no ring. */
      input:not([role='combobox']):focus-visible,
      main:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Legua necesita JavaScript. Legua needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
