// npm runs this before packing and when it installs from git, where the package needs its builds.
import { refresh } from './lib/freshness.js';
import { main, root } from './lib/shell.js';
import { buildEverything, dependenciesTarget } from './lib/targets.js';

const { npm_command: command = '', INIT_CWD: startedIn = '', _PACOTE_NO_PREPARE_: fromGit } = process.env;
const isInstallInCheckout =
  ['install', 'ci'].includes(command) && !fromGit && `${startedIn}/`.startsWith(root);

// A plain install in the checkout builds nothing: it only notes that the packages are current.
await main(() =>
  isInstallInCheckout
    ? refresh({ ...dependenciesTarget, label: '' }, () => Promise.resolve())
    : buildEverything(),
);
