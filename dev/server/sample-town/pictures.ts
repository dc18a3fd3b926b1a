import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';

interface IconSet {
  icons: Record<string, { body: string }>;
}

interface Placement {
  icon: string;
  left: number;
  side: number;
}

export type ItemIcons = [icon: string] | [icon: string, flavorIcon: string];

const ICON_SIDE = 200;
/** The logo overlaps the left third of a cover, so its icons stay to the right. */
const COVER_SLOTS = [
  { left: 480, side: 220 },
  { left: 350, side: 120 },
  { left: 700, side: 120 },
];

function drawFill(color: string): string {
  return `<rect width="100%" height="100%" fill="${color}"/>`;
}

function drawCoverBackground(hue: number): string {
  const rings = [150, 310, 470].map(
    (radius) => `<circle cx="590" cy="220" r="${radius}" fill="white" fill-opacity="0.22"/>`,
  );
  return drawFill(`hsl(${hue}, 58%, 62%)`) + rings.join('');
}

/** Draws sample pictures from Microsoft's Fluent Emoji (MIT). */
export class PictureRenderer {
  private readonly iconSet = JSON.parse(
    readFileSync(createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji/icons.json'), 'utf8'),
  ) as IconSet;
  private readonly pixelsBySvg = new Map<string, Promise<Buffer>>();

  renderLogo(icon: string, hue: number): Promise<Buffer> {
    return this.render(288, 288, drawFill(`hsl(${hue}, 90%, 95%)`), [{ icon, left: 44, side: ICON_SIDE }]);
  }

  renderItem([icon, flavorIcon]: ItemIcons, hue: number): Promise<Buffer> {
    const placements = flavorIcon
      ? [
          { icon, left: 50, side: ICON_SIDE },
          { icon: flavorIcon, left: 250, side: 100 },
        ]
      : [{ icon, left: 100, side: ICON_SIDE }];
    return this.render(400, 320, drawFill(`hsl(${hue}, 80%, 92%)`), placements);
  }

  renderCover(icons: string[], hue: number): Promise<Buffer> {
    const distinctIcons = [...new Set(icons)];
    const placements = COVER_SLOTS.flatMap((slot, index) => {
      const icon = distinctIcons[index];
      return icon ? { icon, ...slot } : [];
    });
    return this.render(960, 440, drawCoverBackground(hue), placements);
  }

  private async render(
    width: number,
    height: number,
    backgroundMarkup: string,
    placements: Placement[],
  ): Promise<Buffer> {
    const overlays = await Promise.all(
      placements.map(async ({ icon, left, side }) => ({
        input: await this.rasterizeIcon(icon, side),
        raw: { width: side, height: side, channels: 4 as const },
        left,
        top: (height - side) / 2,
      })),
    );
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${backgroundMarkup}</svg>`;
    return sharp(Buffer.from(svg))
      .composite(overlays)
      .removeAlpha()
      .webp({ effort: 0, quality: 90 })
      .toBuffer();
  }

  private rasterizeIcon(icon: string, side: number): Promise<Buffer> {
    const body = this.iconSet.icons[icon]?.body;
    if (!body) throw new Error(`Fluent Emoji has no icon named ${icon}`);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 32 32">${body}</svg>`;
    const pixels = this.pixelsBySvg.get(svg) ?? sharp(Buffer.from(svg)).raw().toBuffer();
    this.pixelsBySvg.set(svg, pixels);
    return pixels;
  }
}
