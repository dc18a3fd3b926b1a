import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';

interface IconSet {
  icons: Record<string, { body: string }>;
}

interface Placement {
  icon: string;
  left: number;
}

const ICON_SIDE = 200;

/** Draws sample pictures from Microsoft's Fluent Emoji (MIT). */
export class PictureRenderer {
  private readonly iconSet = JSON.parse(
    readFileSync(createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji/icons.json'), 'utf8'),
  ) as IconSet;
  private readonly pixelsByIcon = new Map<string, Promise<Buffer>>();

  renderLogo(icon: string, hue: number): Promise<Buffer> {
    return this.render(288, 288, `hsl(${hue}, 90%, 95%)`, [{ icon, left: 44 }]);
  }

  renderItem(icon: string, hue: number): Promise<Buffer> {
    return this.render(400, 320, `hsl(${hue}, 80%, 92%)`, [{ icon, left: 100 }]);
  }

  renderCover(icons: string[], hue: number): Promise<Buffer> {
    const placements = icons.slice(0, 3).map((icon, index) => ({ icon, left: 130 + index * 250 }));
    return this.render(960, 440, `hsl(${hue}, 75%, 78%)`, placements);
  }

  private async render(
    width: number,
    height: number,
    background: string,
    placements: Placement[],
  ): Promise<Buffer> {
    const overlays = await Promise.all(
      placements.map(async ({ icon, left }) => ({
        input: await this.rasterizeIcon(icon),
        raw: { width: ICON_SIDE, height: ICON_SIDE, channels: 4 as const },
        left,
        top: (height - ICON_SIDE) / 2,
      })),
    );
    return sharp({ create: { width, height, channels: 3, background } })
      .composite(overlays)
      .removeAlpha()
      .webp({ effort: 0, quality: 90 })
      .toBuffer();
  }

  private rasterizeIcon(icon: string): Promise<Buffer> {
    const body = this.iconSet.icons[icon]?.body;
    if (!body) throw new Error(`Fluent Emoji has no icon named ${icon}`);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIDE}" height="${ICON_SIDE}" viewBox="0 0 32 32">${body}</svg>`;
    const pixels = this.pixelsByIcon.get(icon) ?? sharp(Buffer.from(svg)).raw().toBuffer();
    this.pixelsByIcon.set(icon, pixels);
    return pixels;
  }
}
