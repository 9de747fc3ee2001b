<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src SCRIPT_HASHES; style-src 'unsafe-inline'; font-src data:"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=4" />
    <title>Statement</title>
    <style>
      body {
        margin: 0;
        padding: 12px 8px 0;
        background: #6b6e75;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 12px;
        background: white;
      }
    </style>
  </head>
  <body>
    <!-- pdf.js -->
    <script type="module">
      // The host hears "ready", sends the PDF in base64, and then hears "shown" or "failed".
      const tell = (word) =>
        window.ReactNativeWebView ? ReactNativeWebView.postMessage(word) : parent.postMessage(word, '*');
      const fail = () => tell('failed');

      // Twice the screen's own, to zoom into, within what a phone has memory for.
      const pagePixels = () => Math.min(1800, Math.max(320, innerWidth) * devicePixelRatio * 2);

      async function draw(page, canvas) {
        const viewport = page.getViewport({ scale: pagePixels() / page.getViewport({ scale: 1 }).width });
        Object.assign(canvas, { width: viewport.width, height: viewport.height });
        await page.render({ canvas, viewport }).promise;
        // A canvas's content is what a screen reader says.
        const { items } = await page.getTextContent();
        canvas.textContent = items.map(({ str }) => str).join(' ');
        tell('shown');
      }

      /** Only pages near the screen hold pixels, so that a long statement fits in memory. */
      function addPage(page) {
        const canvas = document.body.appendChild(document.createElement('canvas'));
        const { width, height } = page.getViewport({ scale: 1 });
        const release = () => Object.assign(canvas, { width: 1, height: 1 });
        canvas.style.aspectRatio = `${width} / ${height}`;
        let turn = Promise.resolve();
        const follow = (changes) => {
          const near = changes[changes.length - 1].isIntersecting;
          turn = turn.then(() => (near ? draw(page, canvas) : release())).catch(fail);
        };
        new IntersectionObserver(follow, { root: document, rootMargin: '50% 0px' }).observe(canvas);
      }

      async function show(base64) {
        const pdf = await pdfjsLib.getDocument({ data: atob(base64), isEvalSupported: false }).promise;
        for (let number = 1; number <= pdf.numPages; number++) addPage(await pdf.getPage(number));
      }

      // Android's WebView delivers messages to the document, and a browser to the window.
      for (const target of [document, window])
        target.addEventListener('message', ({ data }) => show(data).catch(fail), { once: true });

      async function unpack(base64) {
        const gzip = new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]);
        return new Response(gzip.stream().pipeThrough(new DecompressionStream('gzip'))).text();
      }

      /** The content policy runs the code only if it has the hash that the build wrote. */
      const run = (textContent) =>
        new Promise((resolve, reject) => {
          addEventListener('ran', resolve, { once: true });
          addEventListener('error', reject, { once: true });
          document.head.append(
            Object.assign(document.createElement('script'), { type: 'module', textContent }),
          );
        });

      async function startLibrary() {
        for (const { textContent } of document.querySelectorAll('script[type="application/gzip"]'))
          await run(await unpack(textContent));
      }

      // pdf.js does not start in an old WebView.
      startLibrary().then(() => tell('ready'), fail);
    </script>
  </body>
</html>
