<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Evenstep</title>
    </head>
    <!-- Leave the body element unclosed: Expo inserts the phone entry point at its closing tag. -->
    <body>
        <div id="root"></div>
        <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
