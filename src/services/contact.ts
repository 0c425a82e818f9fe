import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

export const callPhone = (phone: string): Promise<unknown> => Linking.openURL(`tel:${encodeURI(phone)}`);

// Encoded, so that an imported address cannot add recipients or a body.
export const writeEmail = (address: string): Promise<unknown> =>
  Linking.openURL(`mailto:${encodeURIComponent(address).replace('%40', '@')}`);

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard is not available.');
}
