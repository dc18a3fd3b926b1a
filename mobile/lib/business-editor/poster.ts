import type { Business } from '@freguesia/core/api/businesses';
import { toString as renderQrCode } from 'qrcode';
import { colors } from '@/constants/theme';
import { html, type SafeHtml } from '../html';
import { i18n } from '../i18n';

/** A one-page poster whose QR code opens `link`. It uses no background, which printers omit by default. */
export async function renderPoster(business: Business, link: string): Promise<SafeHtml> {
  const qrCode = { markup: await renderQrCode(link, { type: 'svg', errorCorrectionLevel: 'Q' }) };
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${business.name}</title>
        <style>
          @page {
            margin: 12mm;
          }
          body {
            margin: 0;
            font-family: system-ui, sans-serif;
            color: ${colors.ink};
            text-align: center;
          }
          main {
            box-sizing: border-box;
            height: 245mm;
            padding: 14mm;
            border: 3mm solid ${colors.brand};
            border-radius: 12mm;
            display: flex;
            flex-direction: column;
            justify-content: space-between;
          }
          h1 {
            margin: 3mm 0 0;
            font-size: ${business.name.length > 40 ? 24 : 40}pt;
            line-height: 1.1;
            overflow-wrap: anywhere;
          }
          p {
            margin: 0;
            font-size: 18pt;
          }
          strong {
            font-size: 24pt;
            color: ${colors.brand};
          }
          svg {
            min-height: 0;
            max-height: 125mm;
          }
        </style>
      </head>
      <body>
        <main>
          <header>
            <strong>${i18n.t('businessEditor.poster.heading')}</strong>
            <h1>${business.name}</h1>
          </header>
          ${qrCode}
          <p>${i18n.t('businessEditor.poster.instruction')}</p>
          <strong>${i18n.t('common.appName')}</strong>
        </main>
      </body>
    </html>`;
}
