import {Linking} from 'react-native';

async function open(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

/** False when the device can't make calls. */
export function callPhone(phone: string): Promise<boolean> {
  // "+44 (0)20 …" is dialled without the bracketed zero.
  const dialled = phone.replace(/^(\+[\d\s]+)\(0\)/, '$1');
  return open(`tel:${dialled.replace(/[^\d+]/g, '')}`);
}

/** Links are typed by users, so only web addresses are opened. */
export async function openLink(url: string): Promise<boolean> {
  return /^https?:\/\//i.test(url) && open(url);
}
