import { existsSync } from 'node:fs';
import { debianProgram, findProgram } from './debian.js';

const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map(findProgram);
  return [process.env.CHROMIUM, ...onPath, MAC_CHROME].find((path) => path && existsSync(path));
}

export const installChromium = () => findChromium() ?? debianProgram('chromium');

/** The test browser stays off the network, and has a camera that shows a pattern. */
export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--use-fake-device-for-media-stream',
  ],
});
