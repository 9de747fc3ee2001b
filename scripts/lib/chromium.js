import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)));
  return [process.env.CHROMIUM, ...onPath, MAC_CHROME].find((path) => path && existsSync(path));
}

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
