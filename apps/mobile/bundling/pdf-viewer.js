const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { gzipSync } = require('node:zlib');
const { writeGenerated } = require('./generated');

const TEMPLATE = join(__dirname, '../assets/pdf-viewer.html');

/** With the worker's code in the page, pdf.js runs it there and fetches nothing. */
const LIBRARY_FILES = ['pdf.worker.min.mjs', 'pdf.min.mjs'];

/** An inline module has no load event, so it tells the page that it has run. pdf.js has an `Event` of its own. */
const LAST_LINE = "\nwindow.dispatchEvent(new window.Event('ran'));";

const libraryCode = (file) =>
  readFileSync(require.resolve(`pdfjs-dist/legacy/build/${file}`), 'utf8') + LAST_LINE;

const packed = (code) =>
  `<script type="application/gzip">${gzipSync(code, { level: 9 }).toString('base64')}</script>`;

const policyHash = (code) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`;

/** Writes the statement viewer as one page with pdf.js inside it, and returns its path. */
function writePdfViewer() {
  // A browser hashes a script in a page after doing the same.
  const template = readFileSync(TEMPLATE, 'utf8').replace(/\r\n?/g, '\n');
  const [, viewerCode] = /<script type="module">(.*?)<\/script>/s.exec(template);
  const library = LIBRARY_FILES.map(libraryCode);
  const page = template
    .replace('SCRIPT_HASHES', [viewerCode, ...library].map(policyHash).join(' '))
    .replace('<!-- pdf.js -->', library.map(packed).join('\n'));
  return writeGenerated('pdf-viewer.html', page);
}

module.exports = { writePdfViewer };
