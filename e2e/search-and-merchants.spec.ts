import { expect, test } from './support/test';

const PURCHASES = [
  ['2025-03-14', '-216.47', 'CHECKCARD 0314 SEABRIGHT INN NEWPORT OR'],
  ['2025-08-02', '-180.00', 'SQ *SEABRIGHT INN 0042'],
  ['2024-08-02', '-90.00', 'SEABRIGHT INN #7'],
  ['2025-09-01', '-6.50', 'POS 4411 BLUE BOTTLE COFFEE'],
  ['2025-09-02', '-7.25', 'TST* BLUE BOTTLE COFFEE OAKLAND CA'],
  ['2025-09-03', '-84.37', 'QUILLON & CO 800-555-0142 NY'],
  ['2025-09-04', '900.00', 'Mobile deposit'],
];

async function customerWithPurchases(bank) {
  const user = await bank.customer({ checking: '0' });
  for (const [day, amount, description] of PURCHASES)
    await bank.post(user.checking, amount, description, '--date', day);
  const names = async (path, nameOf) => (await user.get(path)).body.items.map(nameOf);
  return {
    ...user,
    tagCounts: () => names('/tags', ({ name, count }) => `${name} ${count}`),
    rules: () => names('/tag-rules', ({ contains, tag }) => `${contains}: ${tag.name}`),
  };
}

test('a search offers the period, the amounts and the missing receipt that it names', async ({
  app,
  bank,
}) => {
  await app.signIn(await customerWithPurchases(bank));
  await app.tap('Search');
  const stays = app.button(/^Seabright Inn/);
  await app.fill({ 'Search transactions': 'seabright 2025 over 200 no receipt' });
  await app.sees('Did you mean a filter?');
  await app.inspect('search-offers');
  for (const offer of ['2025', '$200.00 or more', 'No receipt']) await app.tap(`Filter by ${offer}`);
  await expect(app.field('Search transactions')).toHaveValue('seabright');
  await expect(stays).toHaveText([/216\.47/]);
  await expect(app.control('checkbox', 'No receipt')).toBeInViewport({ ratio: 1 });

  await app.tap(/^Amount range/);
  await app.fill({ 'At most': '$180' });
  await app.tap('Apply amounts');
  await app.sees('This cannot be less than the first amount');
  await app.inspect('search-amounts');
  await app.fill({ 'At least': '' });
  await app.tap('Apply amounts');
  await expect(stays).toHaveText([/180\.00/]);

  await stays.click();
  await app.sees('SQ *SEABRIGHT INN 0042');
  await app.tap('Other purchases here');
  await expect(stays).toHaveCount(3);
  await app.sees('$486.47');
  await app.inspect('search-merchant');
});

test('a year is tagged by merchant, through a double tap, a lost answer and Undo', async ({
  app,
  bank,
  page,
}) => {
  const user = await customerWithPurchases(bank);
  await app.signIn(user);
  await app.tab('More');
  await app.tap('Manage tags');
  await app.tap(/^Tag by merchant/);
  await app.sees('$584.59');
  await expect(app.button(/\d purchase/)).toHaveText([
    /Seabright Inn3.*486\.47/,
    /Quillon/,
    /Blue Bottle Coffee2/,
  ]);

  const coffee = app.button('Tag Blue Bottle Coffee as Dining');
  const place = await coffee.boundingBox();
  await app.button('Tag Seabright Inn as Travel').dblclick();
  await app.sees('83% of spending is tagged');
  expect(await coffee.boundingBox()).toEqual(place);
  await app.inspect('tag-by-merchant');

  await page.route('**/merchants/tag', (route) => route.fetch().then(() => route.fulfill({ status: 504 })));
  await coffee.click();
  await app.sees(/^Not confirmed/);
  await page.unroute('**/merchants/tag');
  await coffee.click({ delay: 500 });
  await app.sees('Tagged 2, and future ones');

  await app.tap('Choose a tag for Quillon & Co');
  await app.fill({ 'Find or create a tag': 'Office' });
  await app.tap('Create “Office”');
  await app.sees('100% of spending is tagged');
  await app.tap('Undo tagging Blue Bottle Coffee');
  await expect(coffee).toBeVisible();
  expect(await user.tagCounts()).toEqual(['Dining 0', 'Office 1', 'Travel 3']);
  expect(await user.rules()).toEqual(['Quillon & Co: Office', 'Seabright Inn: Travel']);
});

test('tagging one purchase holds still, and its rule shows its rows and can be undone', async ({
  app,
  bank,
  page,
}) => {
  const user = await customerWithPurchases(bank);
  for (const name of ['Misc', 'Work']) await user.post('/tags', { name });
  await app.signIn(user);
  await app.tap('Search');
  await app.tap(/^Blue Bottle Coffee.*6\.50/);
  await app.button('Add tag Misc').dblclick();
  await app.button('Add tag Work').click({ delay: 500 });
  await app.button('Remove tag Misc').dblclick();
  await expect.poll(user.tagCounts).toEqual(['Misc 0', 'Work 1']);
  await app.tap('Undo removing Misc');
  await expect.poll(user.tagCounts).toEqual(['Misc 1', 'Work 1']);
  for (const name of ['Work', 'Misc']) await app.button(`Remove tag ${name}`).press('Enter');

  await app.fill({ 'Add a tag': 'Coffee', Note: 'With Ana' });
  await app.tap('Back');
  await app.tap('Keep editing');
  const held = new Promise((resolve) => void page.route('**/transactions/*/tags', resolve, { times: 1 }));
  await app.field('Add a tag').press('Enter');
  const request = await held;
  await expect(app.button('Remove tag Coffee')).toBeVisible();
  const place = await app.field('Note').boundingBox();
  await request.continue();
  await expect(app.button(/^Always tag this merchant/)).toBeEnabled();
  expect(await app.field('Note').boundingBox()).toEqual(place);

  await app.tap(/^Always tag this merchant/);
  await app.sees('TST* BLUE BOTTLE COFFEE OAKLAND CA');
  await app.control('switch', 'Tag past transactions too').click();
  await app.inspect('rule-for-merchant');
  await app.tap('Save rule');
  await app.sees('Tagged 1 transaction');
  expect(await user.rules()).toEqual(['Blue Bottle Coffee: Coffee']);
  await app.tap('Undo');
  await expect(app.button(/^Always tag this merchant/)).toBeVisible();
  expect([await user.rules(), await user.tagCounts()]).toEqual([[], ['Coffee 1', 'Misc 0', 'Work 0']]);
});

test('48 tags are found under a fixed button, and a repeated change keeps its Undo', async ({
  app,
  bank,
}) => {
  const user = await customerWithPurchases(bank);
  await bank.sql(
    `insert into tags (user_id, name) select user_id, name from accounts,
       unnest(array(select 'Project ' || generate_series(1, 46)) || array['Misc', repeat('AW', 15)]) name where id = $1`,
    user.checking.id,
  );
  await app.signIn(user);
  await app.tap('Search');
  await app.tap('Tags');
  await expect(app.field('Find a tag')).toBeVisible();
  await expect(app.button('Done')).toBeInViewport({ ratio: 1 });
  await app.inspect('many-tags');
  await app.tap('Done');

  for (const outcome of ['Tagged 7 transactions', /^Nothing needed changing/]) {
    for (const name of ['Select', 'Select all', 'Add tags']) await app.tap(name);
    await expect(app.button('Add to selected')).toBeInViewport({ ratio: 1 });
    await app.fill({ 'Find or create a tag': 'Mi' });
    await expect(app.button('Add to selected')).toBeDisabled();
    await app.control('checkbox', 'Misc').click();
    await app.tap('Add to selected');
    await app.sees(outcome);
  }
  await app.tap('Undo');
  await app.sees('Undone on 7 transactions');
  expect(await user.tagCounts()).toHaveLength(48);

  await app.tap(/^Quillon/);
  await app.tap(/^Add tag AWAW/);
  await expect(app.button(/^Always tag this merchant/)).toBeEnabled();
  await app.inspect('long-tag');
});
