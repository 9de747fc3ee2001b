import { requestPermissionsAsync } from 'expo-contacts/legacy';

/** After the pick, the library reads the address book without checking that it may. */
export const requestContactsAccess = async (): Promise<boolean> => (await requestPermissionsAsync()).granted;
