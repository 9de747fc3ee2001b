import { expect, test } from './support/test';

const listed = (app) =>
  app
    .button(/^Directions to/)
    .evaluateAll((buttons) =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((button) => button.ariaLabel.replace('Directions to ', '')),
    );
const expectFirst = (app, names) =>
  expect.poll(async () => (await listed(app)).slice(0, names.length)).toEqual(names);

test('acceptance 12: Locations without permission', async ({ app, bank, context }) => {
  // Granting none denies them all.
  await context.grantPermissions([]);
  await app.signIn(await bank.customer());
  await app.tap('Locations');
  await app.sees('Location is off for this app');
  await app.inspect('locations-denied');

  await app.fill({ 'ZIP code or city': '02134' });
  await app.sees('Near Allston, MA 02134');
  await expectFirst(app, ['Allston Village', 'Coolidge Corner', 'Harvard Square', 'Copley Square']);
  await app.inspect('locations');
  await app.control('radio', 'Branch').click();
  await expectFirst(app, ['Allston Village', 'Financial District', 'Midtown']);

  await app.fill({ 'ZIP code or city': 'portland' });
  await app.tap('Search');
  await app.sees(/More than one place is named/);
  await app.inspect('locations-ambiguous');
  await app.tap('Portland, OR');
  await expectFirst(app, ['Market Street']);

  await app.fill({ 'ZIP code or city': 'boston' });
  await app.tap('Search');
  await app.sees('Showing Boston, MA. Or did you mean:');
  await app.inspect('locations-namesakes');
  await app.tap('Boston, GA');
  await app.sees('Near Boston, GA');
});

test('with permission the nearest come first, also after an offline restart', async ({
  app,
  bank,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.91, longitude: -87.677 });
  await app.signIn(await bank.customer());
  await app.tap('Locations');
  await expectFirst(app, ['Wicker Park', 'Lincoln Park', 'The Loop']);

  await context.setGeolocation({ latitude: 41.88, longitude: -87.633 });
  await app.cutOffApi();
  await app.restart();
  await app.tap('Locations');
  await app.sees(/^Offline – last updated at/);
  await app.sees('Your last search, by distance from you');
  await expectFirst(app, ['The Loop', 'Wicker Park', 'Lincoln Park']);
});
