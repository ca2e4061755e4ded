<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta
            name="description"
            content="Cut out, style and save one image or hundreds, offline."
        />
        <title>Kisscut</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                margin: 0;
                overflow: hidden;
                overscroll-behavior: none;
            }
            #root {
                display: flex;
                background: #e41366;
            }
        </style>
    </head>
    <body>
        <noscript>Kisscut needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
