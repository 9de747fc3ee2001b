// The newer picker opens the photo picker on Android 14, and gives only an id on iOS.
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { whileInUse } from '../in-use';
import { requestContactsAccess } from './contacts-access';

export type PickedContact = Record<'name' | 'phone' | 'email', string>;

const preferred = <Entry extends { isPrimary?: boolean }>(entries: Entry[] | undefined) =>
  entries?.find(({ isPrimary }) => isPrimary) ?? entries?.[0];

/** Undefined where there is no address book. */
export const pickContact: (() => Promise<PickedContact | 'denied' | 'cancelled'>) | undefined = async () => {
  if (!(await requestContactsAccess())) return 'denied';
  const contact = await whileInUse(presentContactPickerAsync());
  if (!contact) return 'cancelled';
  return {
    name: contact.name || [contact.firstName, contact.lastName].filter(Boolean).join(' '),
    phone: preferred(contact.phoneNumbers)?.number ?? '',
    email: preferred(contact.emails)?.email ?? '',
  };
};
