import normalUrl from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import mediumUrl from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import semiboldUrl from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import boldUrl from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import { fontFamilies } from '@/constants/theme';

// The Latin WOFF2 files are 24 KB each; the phone's TTF files are 340 KB.
const FONT_URLS = {
  [fontFamilies.normal]: normalUrl,
  [fontFamilies.medium]: mediumUrl,
  [fontFamilies.semibold]: semiboldUrl,
  [fontFamilies.bold]: boldUrl,
};

/** Starts the downloads without waiting: text shows in the system font until they finish. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries(FONT_URLS).map(
    ([family, url]) => new FontFace(family, `url("${url}")`, { display: 'swap' }),
  );
  fonts.forEach((font) => document.fonts.add(font));
  void Promise.allSettled(fonts.map((font) => font.load()));
}
