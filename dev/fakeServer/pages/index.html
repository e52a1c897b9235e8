<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Sample pages to import</title>
  </head>
  <body>
    <h1>Sample pages to import</h1>
    <p>Copy a link and paste it into Import.</p>
    <ul>
      <li><a href="with-markup">Lemon Chickpea Orzo</a>: JSON-LD, a long preamble and a picture</li>
      <li><a href="without-markup">Aunt Nell's Soda Bread</a>: no recipe markup</li>
      <li><a href="browsers-only">Smashed Cucumber Salad</a>: refuses the server, answers a browser or a phone</li>
      <li><a href="empty">An empty page</a></li>
    </ul>
  </body>
</html>
