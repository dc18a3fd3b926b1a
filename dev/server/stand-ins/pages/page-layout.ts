import { readFileSync } from 'node:fs';
import { html, raw } from 'hono/html';

export type Html = ReturnType<typeof html>;

const STYLESHEET = readFileSync(new URL('./styles.css', import.meta.url), 'utf8');

export function renderPage(language: string, title: string, body: Html): Html {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${raw(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}
