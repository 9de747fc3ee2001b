import { readCopy } from '../../src/core/storage/saved-copies';
import { userFile } from '../../src/core/storage/user-files';
import { createVault } from '../../src/core/storage/vault';
import { wipeUserStorage } from '../../src/core/storage/wipe';
import { expectRows } from '../../src/core/store/store';
import { withinBudget } from '../../src/features/photos/domain/kept-photo';
import { keepFile, readKeptFile } from '../../src/features/photos/infrastructure/kept-photos';
import { palettesFor } from '../../src/theme/colors';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';

describe('the offline cache', () => {
  beforeEach(async () => {
    await wipeUserStorage();
    await createVault();
  });

  test('keeps 50 MB or 500 photos, drops the oldest first, and leaves unsent ones alone', async () => {
    await userFile('draft-unsent').write(Uint8Array.of(1));
    const ids = ['first', 'second', 'third'];
    expectRows()(ids.map((id) => ({ id, attachments: [{ id }] })));
    for (const id of ['second', 'first', 'third']) await keepFile(id, 'full', new Uint8Array(17 * 2 ** 20));
    await keepFile('deleted meanwhile', 'full', Uint8Array.of(1));
    const isKept = async (id) => (await readKeptFile(id, 'full')) !== undefined;
    expect(await Promise.all([...ids, 'deleted meanwhile'].map(isKept))).toEqual([true, false, true, false]);
    expect(await userFile('draft-unsent').read()).toHaveLength(1);
    const many = Array.from({ length: 501 }, (_, id) => ({ id, bytes: {} }));
    expect(withinBudget(many)).toEqual(many.slice(1));
  });

  test('a damaged entry is a miss', async () => {
    asyncStorage.items.set('user:cache:accounts', 'AAAA');
    expect(await readCopy('accounts')).toBeUndefined();
  });
});

describe.each(['light', 'dark'])('the %s palette', (theme) => {
  const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
      const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
      return total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }, 0);
  const contrast = (pair) => {
    const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
  };

  const levels = ['00', '2B', '55', '7A', 'AA', 'D5', 'FF'];
  const brands = levels.flatMap((red) =>
    levels.flatMap((green) => levels.map((blue) => `#${red}${green}${blue}`)),
  );

  test("fills with the bank's own color where that shows", () => {
    expect(palettesFor('#EF7725')[theme].accent).toBe('#ef7725');
  });

  test("has text at 4.5:1 and field outlines at 3:1, whatever the bank's color", () => {
    for (const colors of brands.map((brand) => palettesFor(brand)[theme])) {
      const tones = Object.values(colors.tones);
      const inks = [colors.text, colors.secondText, colors.thirdText, ...tones.map(({ text }) => text)];
      const pairs = [
        ...inks.flatMap((ink) => [colors.page, colors.card, colors.field].map((ground) => [ink, ground])),
        ...tones.map(({ text, tint }) => [text, tint]),
        [colors.onAccent, colors.accent],
        [colors.onOffline, colors.offline],
      ];
      expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
      expect(contrast([colors.fieldOutline, colors.card])).toBeGreaterThanOrEqual(3);
      expect(contrast([colors.accent, colors.card])).toBeGreaterThanOrEqual(2.5);
    }
  });
});
