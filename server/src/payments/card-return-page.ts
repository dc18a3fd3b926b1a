import { hash } from 'node:crypto';
import { html, raw } from 'hono/html';
import type { Language } from '@freguesia/core/languages';

const TEXTS = {
  'pt-BR': { title: 'Acompanhe seu pedido no app', link: 'Voltar ao Freguesia' },
  en: { title: 'Follow your order in the app', link: 'Back to Freguesia' },
} satisfies Record<Language, object>;

const STYLES = `
  body { margin: 0; padding: 30vh 24px 0; font-family: system-ui, sans-serif; text-align: center }
  h1 { margin-bottom: 24px; font-size: 22px }
  a { display: inline-block; padding: 16px 32px; border-radius: 12px; background: crimson; color: white;
    font-weight: 600; text-decoration: none }`;
const CONTENT_SECURITY_POLICY = `default-src 'none'; frame-ancestors 'none'; style-src 'sha256-${hash('sha256', STYLES, 'base64')}'`;

/**
 * Sends a phone's browser sheet back to the app. Android may refuse to open an app from a redirect that no
 * tap caused, so the page has a link too. It reads nothing, and says nothing about the order.
 */
export async function renderCardReturnPage(language: Language, orderId: string): Promise<Response> {
  const { title, link } = TEXTS[language];
  const deepLink = `freguesia://order/${orderId}`;
  const page = await html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="refresh" content="0; url=${deepLink}" />
        <title>Freguesia</title>
        ${raw(`<style>${STYLES}</style>`)}
      </head>
      <body>
        <h1>${title}</h1>
        <a href="${deepLink}">${link}</a>
      </body>
    </html>`;
  return new Response(page.toString(), {
    headers: {
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy': CONTENT_SECURITY_POLICY,
    },
  });
}
