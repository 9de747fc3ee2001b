const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const FOLDER = join(__dirname, '../generated');

/** Writes a file for Metro to bundle, and returns its path. */
function writeGenerated(name, content) {
  const path = join(FOLDER, name);
  if (existsSync(path) && readFileSync(path).equals(Buffer.from(content))) return path;
  mkdirSync(FOLDER, { recursive: true });
  // Another build may be reading it.
  const draft = `${path}.${process.pid}`;
  writeFileSync(draft, content);
  renameSync(draft, path);
  return path;
}

module.exports = { writeGenerated };
