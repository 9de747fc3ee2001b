import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { deviceState } from '../support/device-state';

/** `failures` is how many of the next conversions fail. With `hangs` they never end. `held` counts bitmaps that were not released. */
export const manipulator = deviceState('manipulator', () => ({ failures: 0, hangs: false, held: 0 }));

/** A picture here is a file in the cache that holds its description as JSON: `{width, height, name?, gps?}`.
 * A camera's also has `turned`, its degrees clockwise from upright, and once cropped the `rows` that are left of it. */
export function writePicture(folder, picture) {
  const directory = new Directory(Paths.cache, folder);
  if (!directory.exists) directory.create();
  const file = new File(directory, `${randomUUID()}.jpg`);
  file.write(new TextEncoder().encode(JSON.stringify(picture)));
  return file.uri;
}

export const readPicture = async (uri) => JSON.parse(new TextDecoder().decode(await new File(uri).bytes()));

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function holding(object) {
  manipulator.held++;
  return Object.assign(object, { release: () => void manipulator.held-- });
}

export const ImageManipulator = {
  manipulate(uri) {
    const steps = [];
    const context = holding({
      rotate(degrees) {
        steps.push(({ width, height, turned }) => ({
          ...(degrees % 180 && { width: height, height: width }),
          ...(turned !== undefined && { turned: (turned + degrees) % 360 }),
        }));
        return context;
      },
      crop({ originY, width, height }) {
        steps.push(() => ({ width, height, rows: [originY, originY + height] }));
        return context;
      },
      // As on a phone, it enlarges, and stretches when given both sides.
      resize(to) {
        steps.push(({ width, height }) => ({
          width: to.width ?? Math.round((width * to.height) / height),
          height: to.height ?? Math.round((height * to.width) / width),
        }));
        return context;
      },
      async renderAsync() {
        if (manipulator.hangs) await new Promise(() => {});
        if (manipulator.failures > 0 && manipulator.failures--) throw new Error('Could not load the image');
        const { name, width, height, turned } = await readPicture(uri);
        const size = steps.reduce((current, step) => ({ ...current, ...step(current) }), {
          width,
          height,
          turned,
        });
        const saveAsync = async ({ format }) => ({
          ...size,
          uri: writePicture('ImageManipulator', { name, format, ...size }),
        });
        return holding({ ...size, saveAsync });
      },
    });
    return context;
  },
};
