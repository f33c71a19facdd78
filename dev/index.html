<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Stillhour preview</title>
        <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
        <link rel="stylesheet" href="./page.css" />
    </head>
    <body>
        <div id="preview"></div>
        <script type="module" src="./main.tsx"></script>
    </body>
</html>
