import { openAuthSessionAsync } from 'expo-web-browser';

/** Opens the gateway's card page over the app. Resolves when the gateway returns or the customer closes it. */
export async function openCardSheet(url: string, orderId: string): Promise<void> {
  // An ephemeral session avoids the iOS prompt about signing in to a website.
  await openAuthSessionAsync(url, `freguesia://order/${orderId}`, { preferEphemeralSession: true });
}
