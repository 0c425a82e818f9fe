import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { Refusal } from '../base/refusal';

/** A tablet often has no dialer, and the system's own error shows only the link. */
const handOver = (url: string, purpose: string): Promise<unknown> =>
  Linking.openURL(url).catch(() => {
    throw new Refusal("That can't be opened here", `This device has no app for ${purpose}.`);
  });

export const callPhone = (phone: string): Promise<unknown> => handOver(`tel:${encodeURI(phone)}`, 'calls');

/** Everything is encoded, so that an imported address or name cannot add recipients or a body. */
export function writeEmail(address: string, draft?: { subject: string; body: string }): Promise<unknown> {
  const query = draft ? `?subject=${encodeURIComponent(draft.subject)}&body=${encodeURIComponent(draft.body)}` : '';
  return handOver(`mailto:${encodeURIComponent(address).replace('%40', '@')}${query}`, 'e-mail');
}

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard is not available.');
}
