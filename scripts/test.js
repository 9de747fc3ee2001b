// Every check, from a fresh clone. Name layers to run only those: npm test -- lint server
import { installChromium } from './lib/chromium.js';
import { testOldApp } from './lib/old-app.js';
import { FOR_COMPILERS, main, mobileDir, run } from './lib/shell.js';
import { buildEverything, buildServer, installDependencies } from './lib/targets.js';

const compiling = { env: FOR_COMPILERS };

/** @param {'android' | 'ios'} platform */
const underPreset = (platform) =>
  run('jest', [`--selectProjects=${platform}`], { ...compiling, cwd: mobileDir });

/** @param {string[]} flags */
async function inBrowser(...flags) {
  installChromium();
  await buildEverything();
  await run('playwright', ['test', ...flags]);
}

/** @type {Record<string, () => Promise<unknown>>} */
const layers = {
  lint: () =>
    Promise.all([
      run('eslint', ['--max-warnings=0', '.'], compiling),
      run('prettier', ['--check', '--log-level=warn', '.']),
    ]),
  types: () =>
    Promise.all([run('tsc', ['-p', '.'], compiling), run('tsc', ['-p', 'apps/mobile'], compiling)]),
  schema: () => run(process.execPath, ['scripts/schema.js', '--check']),
  server: () => run('vitest', ['run', '--project=rules', '--project=server*']),
  app: () => underPreset('android'),
  native: () => run('vitest', ['run', '--project=native']),
  acceptance: () => inBrowser('--grep=acceptance'),
};

/**
 * Slower checks for a release, which run only when named.
 * @type {typeof layers}
 */
const releaseLayers = {
  browser: () => inBrowser(),
  'app-ios': () => underPreset('ios'),
  simulations: () =>
    run('vitest', ['run', 'lock-model', 'money-simulation', 'two-phones'], {
      env: { LONG_RUN: '1', SEEDS: '20' },
    }),
  'several-servers': () =>
    buildServer().then(() => run('vitest', ['run', '--project=server*'], { env: { SEVERAL_SERVERS: '1' } })),
  faults: () => buildServer().then(() => run('vitest', ['run', '--project=release', 'faults'])),
  feed: () => buildServer().then(() => run('vitest', ['run', '--project=release', 'release/feed'])),
  'old-app': () => buildServer().then(testOldApp),
  package: () => run('vitest', ['run', '--project=release', 'package']),
};

await main(async () => {
  await installDependencies();
  for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(layers)) {
    const layer = layers[name] ?? releaseLayers[name];
    if (!layer) throw new Error(`The layers are: ${Object.keys({ ...layers, ...releaseLayers }).join(', ')}`);
    const started = Date.now();
    console.log(`\n== ${name}`);
    await layer();
    console.log(`== ${name} passed in ${Math.round((Date.now() - started) / 1000)} s`);
  }
});
