import type { SafeHtml } from './html';

let previousFrame: HTMLIFrameElement | undefined;

/**
 * Prints through an iframe, since expo-print prints the app's own page on the web. The frame inherits
 * the app's CSP: inline styles and `data:` images work, scripts do not. `@page` sets the paper size.
 */
export async function printDocument(page: SafeHtml): Promise<void> {
  // Mobile browsers read the frame after print() returns, so it stays until the next document.
  previousFrame?.remove();
  const frame = document.createElement('iframe');
  previousFrame = frame;
  frame.name = 'print';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = page.markup;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
