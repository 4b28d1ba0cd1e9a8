<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Scrawlback</title>
    <style>
      @font-face {
        font-family: NotoSans;
        src: url(/fonts/NotoSans);
      }
      @font-face {
        font-family: NotoSans;
        src: url(/fonts/NotoSansArabic);
        unicode-range: U+0600-06FF;
      }
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        display: flex;
        flex-direction: column;
      }
      #root {
        display: flex;
        flex: 1;
        min-height: 0;
        overflow: clip;
      }
      #root :is(input, textarea):focus {
        outline: none;
      }
      /* A phone's multiline TextInput grows with its text. */
      #root textarea {
        field-sizing: content;
      }
      /* A phone mirrors the alignment of Text in a right-to-left layout. */
      #root [dir='rtl'] [style*='text-align: left']:not(input, textarea) {
        text-align: right !important;
      }
      #loading-notice {
        margin: auto;
        font: 16px system-ui;
      }
      #preview-tools {
        display: flex;
        gap: 12px;
        align-items: center;
        padding: 4px 8px;
        overflow-x: auto;
        white-space: nowrap;
        font: 12px system-ui;
        color: #fff;
        background: #14181f;
      }
    </style>
  </head>
  <body>
    <form id="preview-tools" aria-label="Preview tools">
      <button type="button" name="sampleLibrary">Load sample library</button>
      <span
        ><input name="sharedText" aria-label="Shared text" size="24" />
        <button>Share to app</button></span
      >
      <label><input type="checkbox" name="offline" /> Offline</label>
      <label
        >Biometrics
        <select name="biometrics">
          <option value="success">Succeed</option>
          <option value="cancelled">Cancel</option>
          <option value="failed">Fail</option>
          <option value="none">No passcode</option>
        </select></label
      >
      <button type="button" name="background">60 s in background</button>
      <label><input type="checkbox" name="photosDenied" /> Deny photos</label>
      <label
        >Cloud
        <select name="cloud">
          <option value="available">Available</option>
          <option value="signed_out">Signed out</option>
          <option value="needs_connection">Not connected</option>
          <option value="full">Full</option>
        </select></label
      >
    </form>
    <div id="root">
      <p id="loading-notice">Loading… The first load takes about a minute.</p>
    </div>
    <script src="/sql.js/sql-wasm.js"></script>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
