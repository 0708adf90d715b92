<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Stundensiegel</title>
    <link rel="icon" href="/preview/assets/icon.svg" />
    <link rel="stylesheet" href="/preview.css" />
    <script type="module" src="/preview.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <template id="desktop">
      <main class="desktop">
        <div class="phone">
          <iframe title="Stundensiegel" src="/?frameless"></iframe>
        </div>
        <form class="switches" lang="en">
          <h1>Stundensiegel</h1>
          <p>
            Browser preview with stand-ins for the phone. Esc closes a sheet or
            dialog, as Android's back button does.
          </p>
          <button type="button" name="loadSampleData">Load sample data</button>
          <button type="button" name="resetData">Reset</button>
          <label
            ><input type="checkbox" name="denyPhotoPermission" /> Deny photo
            permission</label
          >
          <label><input type="checkbox" name="fillDisk" /> Fill the disk</label>
          <label><input type="checkbox" name="failPdf" /> Fail the PDF</label>
          <label
            ><input type="checkbox" name="shareAsAndroid" /> Share as Android
            does</label
          >
        </form>
      </main>
    </template>
  </body>
</html>
