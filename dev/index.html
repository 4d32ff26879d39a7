<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Throwlight</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phoneFrame.css" />
    <script type="module" src="./phoneFrame.ts"></script>
  </head>
  <body>
    <iframe title="Throwlight" src="./app.html" allow="clipboard-read"></iframe>
    <aside>
      <h1>Throwlight</h1>
      <p>This is the browser preview of a phone app.</p>
      <p>
        On an animation, drag to turn the view and double-click to reset it. To pinch, use the mouse
        wheel or the trackpad.
      </p>
      <button type="button">Rotate the phone</button>
    </aside>
  </body>
</html>
