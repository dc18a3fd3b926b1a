import { Share } from 'react-native';

/** Opens the system's share sheet. Android ignores the `url` option, so the link goes in the message. */
export async function shareLink(text: string, url: string): Promise<void> {
  await Share.share({ message: `${text} ${url}` });
}
