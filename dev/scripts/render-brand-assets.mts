// Renders the app's icons and splash image from the logo: npx tsx dev/scripts/render-brand-assets.mts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { LOGO_SIZE, logoPaths } from '../../mobile/constants/logo';
import { colors } from '../../mobile/constants/theme';

interface BrandAsset {
  fileName: string;
  pixelSize: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  /** Corner radius of the gradient background, in logo units. Omit for a transparent image. */
  backgroundRadius?: number;
}

const ASSETS: BrandAsset[] = [
  { fileName: 'icon.png', pixelSize: 1024, markScale: 0.74, backgroundRadius: 0 },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, markScale: 0.52 },
  { fileName: 'splash.png', pixelSize: 720, markScale: 0.7 },
  { fileName: 'notification-icon.png', pixelSize: 96, markScale: 1 },
  { fileName: 'favicon.png', pixelSize: 96, markScale: 0.84, backgroundRadius: 22 },
];

function drawSvg({ pixelSize, markScale, backgroundRadius }: BrandAsset): string {
  const offset = (LOGO_SIZE * (1 - markScale)) / 2;
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${backgroundRadius}" fill="url(#brand)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
    <linearGradient id="brand" x2="1.4" y2="1.4">
      <stop stop-color="${colors.brand}"/><stop offset="1" stop-color="${colors.gradientEnd}"/>
    </linearGradient>
    ${background}
    <g transform="translate(${offset} ${offset}) scale(${markScale})">
      <path d="${logoPaths.secondary}" fill="${colors.pink}" fill-opacity="0.85"/>
      <path d="${logoPaths.primary}" fill="${colors.white}"/>
    </g>
  </svg>`;
}

for (const asset of ASSETS) {
  const outputPath = fileURLToPath(new URL(`../../mobile/assets/${asset.fileName}`, import.meta.url));
  await sharp(Buffer.from(drawSvg(asset)))
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}
