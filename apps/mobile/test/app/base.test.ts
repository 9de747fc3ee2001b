import { CACHE_BUDGET_BYTES, readSavedList, saveList } from '../../src/core/storage/list-cache';
import { userEntry } from '../../src/core/storage/user-storage';
import { userFile } from '../../src/core/storage/user-files';
import { createVault } from '../../src/core/storage/vault';
import { wipeUserStorage } from '../../src/core/storage/wipe';
import { withinBudget } from '../../src/features/photos/domain/kept-photo';
import { keepFile, keepListing, readKeptFile } from '../../src/features/photos/infrastructure/kept-photos';
import { palettesFor } from '../../src/theme/colors';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';

describe('the offline cache', () => {
  const listOf = (year, noteLength) => ({
    savedAt: 1,
    datedBy: 'postedAt',
    items: Array.from({ length: 500 }, (_, index) => ({
      postedAt: `${year}-${999 - index}`,
      note: 'é'.repeat(noteLength),
    })),
  });
  const lengthOf = async (name) => (await readSavedList(name)).items.length;

  beforeEach(async () => {
    await wipeUserStorage();
    await createVault();
  });

  test('stays within its budget by dropping the oldest rows, and leaves drafts alone', async () => {
    await userEntry('draft').write('keep me');
    await saveList('accounts', { savedAt: 1, items: [{ id: 'undated' }] });
    for (const year of [2026, 2020, 2025, 2024]) await saveList(`${year}`, listOf(year, 900));
    const stored = [...asyncStorage.items].filter(([key]) => key.includes('cache:'));
    expect(stored.reduce((total, [, value]) => total + value.length, 0)).toBeLessThanOrEqual(
      CACHE_BUDGET_BYTES,
    );
    expect(await Promise.all(['accounts', '2026', '2025', '2024'].map(lengthOf))).toEqual([1, 500, 500, 500]);
    const oldest = await readSavedList('2020');
    expect([oldest.trimmed, oldest.items[0].postedAt]).toEqual([true, '2020-999']);
    expect(await userEntry('draft').read()).toBe('keep me');
  });

  test('keeps 50 MB or 500 photos, drops the oldest first, and leaves unsent ones alone', async () => {
    await userFile('draft-unsent').write(Uint8Array.of(1));
    const ids = ['first', 'second', 'third'];
    for (const id of ids) await keepListing(id, [{ id, transactionId: id }]);
    for (const id of ['second', 'first', 'third']) await keepFile(id, 'full', new Uint8Array(17 * 2 ** 20));
    await keepFile('deleted meanwhile', 'full', Uint8Array.of(1));
    const isKept = async (id) => (await readKeptFile(id, 'full')) !== undefined;
    expect(await Promise.all([...ids, 'deleted meanwhile'].map(isKept))).toEqual([true, false, true, false]);
    expect(await userFile('draft-unsent').read()).toHaveLength(1);
    const many = Array.from({ length: 501 }, (_, id) => ({ id, bytes: {} }));
    expect(withinBudget(many)).toEqual(many.slice(1));
  });

  test('never writes an entry that Android could not read back', async () => {
    await saveList('wordy', listOf(2026, 2000));
    expect(await lengthOf('wordy')).toBeGreaterThan(250);
  });

  test('a damaged entry is a miss', async () => {
    asyncStorage.items.set('user:cache:accounts', 'AAAA');
    expect(await readSavedList('accounts')).toBeUndefined();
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
