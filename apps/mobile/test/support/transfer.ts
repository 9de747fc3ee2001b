import { waitFor } from '@testing-library/react-native';
import { button, fill, sees, tab, tap } from './app';

/** From a tab to a transfer of 20.00 whose outcome is unknown. */
export async function leaveTransferUnconfirmed(api) {
  await tab('Move money');
  await fill({ Amount: '20' });
  await tap('Review');
  await waitFor(async () => expect(await button('Confirm')).toBeEnabled());
  api.failNext('POST /movements', 500, { code: 'internal', message: '' });
  await tap('Confirm');
  await sees(/outcome .* is unknown/);
}
