import { main } from './lib/shell.js';
import { buildEverything } from './lib/targets.js';

await main(buildEverything);
