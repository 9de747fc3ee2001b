import { readFileSync } from 'node:fs';
import { dirname, join, posix } from 'node:path';
import { build } from 'esbuild';
import { root } from '../../../../scripts/lib/shell.js';

/** The names that a library's index would export from the modules that are left out. */
export async function namesLeftOut({ library, index, from }) {
  const path = join(root, 'node_modules', library, index);
  const statements = [...readFileSync(path, 'utf8').matchAll(/^export [*{][^;]*from ['"](.*)['"];/gm)];
  const contents = from.map((name) => statements.find(([, source]) => source === name)[0]).join('\n');
  const { metafile } = await build({
    stdin: { contents, loader: 'ts', resolveDir: dirname(path) },
    loader: { '.js': 'jsx' },
    bundle: true,
    packages: 'external',
    format: 'esm',
    metafile: true,
    write: false,
    logLevel: 'error',
  });
  return Object.values(metafile.outputs).flatMap(({ exports }) => exports);
}

/** The bundled files that use one of the names: inside the library through the index, and outside it in any way. */
export function usersOf(names, { library, index }, { sources, sourcesContent }) {
  const mention = new RegExp(`\\b(${names.join('|')})\\b`);
  const folder = `/node_modules/${library}/`;
  const importsFromIndex = (path, code) =>
    [...code.matchAll(/^import (?!type )([^;]*)from ['"](\..*)['"];/gm)].some(
      ([, imported, source]) =>
        mention.test(imported) && `${folder}${index}`.startsWith(posix.join(path, '..', source)),
    );
  const uses = (path, code) =>
    path.startsWith(folder) ? importsFromIndex(path, code) : code.includes(library) && mention.test(code);
  return sources.filter((path, at) => uses(path, sourcesContent[at] ?? ''));
}
