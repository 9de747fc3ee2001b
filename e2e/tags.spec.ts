import { expect, test } from './support/test';

async function customerWithHistory(bank, count) {
  const user = await bank.customer({ checking: '0' });
  await bank.cli('generate', user.checking.id, '--count', count, '--seed', 1);
  return user;
}

const rowOf = (page, text) => page.getByRole('button').filter({ hasText: text, visible: true });

test('tags are added, found again and managed', async ({ app, bank, page }) => {
  const user = await customerWithHistory(bank, 60);
  const { id } = await bank.post(user.checking, '-42.10', 'Harvest Lane Market #900', '--pending');
  await bank.sql(
    "update transactions set note = 'Cake and candles for the office party on Friday' where id = $1",
    id,
  );
  await app.signIn(user);
  await rowOf(page, user.checking.nickname).click();
  await rowOf(page, '42.10').click();
  await expect(app.button(/^Add tag/).first()).toHaveAccessibleName('Add tag Groceries');
  await app.tap('Add tag Groceries');
  await app.fill({ 'Add a tag': 'Office party, claim from work' });
  await app.field('Add a tag').press('Enter');
  await expect(app.button('Remove tag Office party, claim from work')).toBeVisible();
  await app.fill({ 'Add a tag': 'Tr' });
  await app.inspect('tags-on-transaction');
  await app.tap('Back');
  await app.tap('Discard');
  await app.fill({ 'Search transactions': 'party' });
  await app.sees('…the office party on Friday');
  await app.inspect('search-reasons');

  await app.tap('Back');
  await app.tab('More');
  await app.tap('Manage tags');
  await expect(app.button('Edit tag Dining')).toBeVisible();
  await app.inspect('manage-tags');
  await app.tap('Edit tag Dining');
  await app.control('radio', 'Pink').click();
  await app.inspect('tag-form');
  await app.fill({ Name: 'groceries' });
  await app.tap('Save');
  await app.sees('Merge into “Groceries”?');
  await app.inspect('tag-merge');
  await app.tap('Merge');
  await expect(app.button('Edit tag Groceries')).toBeVisible();
  await expect(app.button('Edit tag Dining')).toHaveCount(0);
});

test('a new customer goes from no tags and no rules to a first rule', async ({ app, bank, page }) => {
  const user = await bank.customer({ checking: '0' });
  await bank.post(user.checking, '-31.00', 'Northway Fuel #12');
  await app.signIn(user);
  await app.tab('More');
  await app.tap('Manage tags');
  await app.sees('No tags yet');
  await app.tap(/^Tag rules/);
  await app.sees('No rules yet');
  await app.inspect('rules-empty');
  await app.tap('Back');
  await app.tap('New tag');
  await app.fill({ Name: 'Car' });
  await app.tap('Save');
  await app.tap(/^Car/);
  await app.sees('Nothing has this tag yet');
  await app.inspect('tag-page-empty');

  for (let depth = 0; depth < 2; depth++) await app.tap('Back');
  await app.tab('Home');
  await rowOf(page, user.checking.nickname).click();
  await rowOf(page, 'Northway Fuel').click();
  await app.tap('Add tag Car');
  await app.sees(/transactions get the tag Car$/);
  await app.inspect('rule-offer');
  await app.tap(/^Always tag this merchant/);
  await app.tap('Save rule');
  await expect(app.text('Always tag this merchant')).toHaveCount(0);
  expect((await user.get('/tag-rules')).body.items).toMatchObject([{ tag: { name: 'Car' } }]);
});

test('the list keeps its place and its search after row 300 is edited', async ({ app, bank, page }) => {
  const user = await bank.customer({ checking: '0' });
  await bank.sql(
    `insert into transactions (account_id, amount, description)
     select $1, -1, kind || ' ' || n || '.' from generate_series(400, 1, -1) n, unnest('{Ferry,Other}'::text[]) kind`,
    user.checking.id,
  );
  await app.signIn(user);
  await rowOf(page, user.checking.nickname).click();
  await app.fill({ 'Search transactions': 'ferry' });
  await expect(rowOf(page, 'Other 1.')).toHaveCount(0);
  const row = rowOf(page, 'Ferry 300.');
  await rowOf(page, 'Ferry 1.').hover();
  await expect(async () => {
    if ((await row.count()) === 0) await page.mouse.wheel(0, 900);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [50] });
  await row.hover();
  const before = await row.boundingBox();
  await row.click();
  await app.fill({ 'Add a tag': 'Commute' });
  await app.field('Add a tag').press('Enter');
  await expect(app.button('Remove tag Commute')).toBeVisible();
  await app.tap('Back');
  await expect(row).toContainText('Commute');
  await expect.poll(async () => Math.abs((await row.boundingBox()).y - before.y)).toBeLessThan(2);
  await expect(app.field('Search transactions')).toHaveValue('ferry');
});
