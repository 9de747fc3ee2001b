import { act, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { refuse } from '../../src/core/api/fake/fake-bank';
import { expoConfig } from '../device/expo-constants';
import { appFiles, File, fileSystem, Paths, savedDocuments } from '../device/expo-file-system';
import { linking } from '../device/expo-linking';
import { location } from '../device/expo-location';
import { sharing } from '../device/expo-sharing';
import { webView } from '../device/react-native-webview';
import {
  addFakeAccount,
  appState,
  createFakeApi,
  fill,
  press,
  restart,
  screen,
  sees,
  signIn,
  tap,
} from '../support/app';
import { setOffline } from '../support/network';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///app/cache/viewer.html' }) }),
  },
}));

const onAndroid = Platform.OS === 'android';
const listed = () =>
  screen
    .getAllByLabelText(/^Directions to/)
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).slice(14));

test('acceptance 11: Statement save', async () => {
  const api = createFakeApi();
  const bytes = new TextEncoder().encode('%PDF-1.3 December');
  const balances = { openingBalance: '5.00', closingBalance: '5.00' };
  const accountId = addFakeAccount(api.bank, '5.00').id;
  api.bank.statements.push({ id: 'december', accountId, periodMonth: '2026-12-01', ...balances });
  api.scripted['GET /statements/:id/file'] = () => ({ type: 'application/pdf', bytes });
  const name = 'statement-4821-2026-12.pdf';
  new File(Paths.cache, 'viewer.html').write('<p>viewer');
  await signIn(api);
  await tap('Statements');
  await tap('December 2026');

  const { props: view } = await screen.findByTestId('webview');
  expect(view.onShouldStartLoadWithRequest({ url: `https://example.com/${name}` })).toBe(false);
  if (onAndroid) {
    expect(view.source).toEqual({ html: '<p>viewer' });
    await act(async () => view.onMessage({ nativeEvent: { data: 'ready' } }));
    expect(webView.posted).toEqual([Buffer.from(bytes).toString('base64')]);
    await act(async () => view.onMessage({ nativeEvent: { data: 'failed' } }));
  } else {
    expect([...fileSystem.files.get(view.source.uri)]).toEqual([...bytes]);
    expect(view.onShouldStartLoadWithRequest({ url: view.source.uri })).toBe(true);
    await act(async () => view.onError());
  }
  await sees('Save or share it to read it in another app.');
  await waitFor(() => expect(appFiles().filter((uri) => uri.endsWith('.pdf'))).toEqual([]));

  fileSystem.folderPicker = 'denied';
  await tap('Save');
  await sees('The statement was not saved');
  fileSystem.folderPicker = 'picks';
  await tap('Save');
  await sees('Statement saved');
  expect(savedDocuments().map((file) => [file.name, ...file.bytes])).toEqual([[name, ...bytes]]);
  await tap('Share');
  await waitFor(() => expect(sharing.shared).toMatchObject([{ name, mimeType: 'application/pdf' }]));

  await setOffline(api, true);
  await restart(api);
  await tap('Statements');
  await sees('December 2026');
});

function bankWithLocations() {
  const api = createFakeApi();
  const items = [
    { kind: 'branch', name: 'Downtown (Main) & Co', lat: 42.355, lng: -71.056 },
    { kind: 'atm', name: 'Allston', lat: 42.352, lng: -71.132 },
  ].map((place) => ({ id: place.name, address: '1 Main St', hours: 'Always', ...place }));
  api.scripted['GET /locations'] = (_, { query: { zip, ...position } }) => {
    if (zip === '00000') refuse(422, 'place_unknown', '00000 was not found');
    const allston = { placeName: 'Allston, MA 02134', origin: { lat: 42.3535, lng: -71.1329 } };
    return { items, namesakes: [], ...(zip ? allston : { placeName: null, origin: position }) };
  };
  return api;
}

test('acceptance 12: Locations without permission', async () => {
  location.answer = 'denied';
  const api = bankWithLocations();
  await signIn(api);
  await tap('Locations');
  await tap('Use my location');
  await sees('Location is off for this app');
  await fill({ 'ZIP code or city': '00000' });
  await sees('00000 was not found');
  await fill({ 'ZIP code or city': '02134' });
  await sees('Near Allston, MA 02134');
  expect(listed()).toEqual(['Allston', 'Downtown (Main) & Co']);
  // Android has no map key here.
  expect(screen.queryAllByTestId('marker')).toHaveLength(onAndroid ? 0 : 2);

  await tap('Directions to Downtown (Main) & Co');
  expect(linking.opened).toEqual([
    onAndroid
      ? 'geo:42.355,-71.056?q=42.355,-71.056(Downtown%20Main%20%26%20Co)'
      : 'https://maps.apple.com/?daddr=42.355,-71.056',
  ]);
  linking.canOpen = () => false;
  await tap('Directions to Allston');
  await sees('No app on this phone can give directions');

  await setOffline(api, true);
  await restart(api);
  await tap('Locations');
  await sees('Near Allston, MA 02134');
  expect(location.prompts).toBe(1);
});

test('a position that turns up later is used without a prompt, and the bank gets it only roughly', async () => {
  const { fix } = location;
  Object.assign(location, { status: 'granted', fix: 'off' });
  expoConfig.extra.hasMapKey = true;
  const api = bankWithLocations();
  await signIn(api);
  await tap('Locations');
  await sees('Your position could not be found');
  location.fix = fix;
  await appState('background', 'active');
  await sees('Near you');
  expect(listed()).toEqual(['Downtown (Main) & Co', 'Allston']);
  await sees('0.0 mi');
  expect(api.calls.findLast(({ name }) => name === 'GET /locations').input.query).toEqual({
    lat: 42.36,
    lng: -71.06,
  });
  expect(location.prompts).toBe(0);
  await press('radio', 'ATM');
  expect(screen.getAllByTestId('marker').map(({ props }) => props.title)).toEqual(['Allston']);
});
