/**
 * Opens the gateway's card page in the same tab, because browsers block a popup that follows a network request.
 * The gateway's return URL and the browser's Back button both lead to the order.
 */
export async function openCardSheet(url: string): Promise<void> {
  window.location.assign(url);
}
