const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const TEMPLATE = join(__dirname, 'assets/pdf-viewer.html');
const OUTPUT = join(__dirname, 'generated/pdf-viewer.html');

/** With the worker's code in the page, pdf.js runs it there and fetches nothing. */
const LIBRARY_FILES = ['pdf.worker.min.mjs', 'pdf.min.mjs'];

function libraryScript(file) {
  const code = readFileSync(require.resolve(`pdfjs-dist/legacy/build/${file}`), 'utf8');
  if (/<\/script|<script/i.test(code)) throw new Error(`${file} holds a script tag, so it cannot be inlined`);
  return `<script type="module">${code}</script>`;
}

function viewerPage() {
  const page = readFileSync(TEMPLATE, 'utf8')
    .replace('<!-- pdf.js -->', () => LIBRARY_FILES.map(libraryScript).join('\n'))
    // A browser hashes a script after doing the same.
    .replace(/\r\n?/g, '\n');
  const hashes = [...page.matchAll(/<script type="module">(.*?)<\/script>/gs)].map(
    ([, code]) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`,
  );
  return page.replace('SCRIPT_HASHES', hashes.join(' '));
}

/** Writes the statement viewer as one page with pdf.js inside it, and returns its path. */
function writePdfViewer() {
  const page = viewerPage();
  if (existsSync(OUTPUT) && readFileSync(OUTPUT, 'utf8') === page) return OUTPUT;
  mkdirSync(dirname(OUTPUT), { recursive: true });
  // Another build may be reading it.
  const draft = `${OUTPUT}.${process.pid}`;
  writeFileSync(draft, page);
  renameSync(draft, OUTPUT);
  return OUTPUT;
}

module.exports = { writePdfViewer };
