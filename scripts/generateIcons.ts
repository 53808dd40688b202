import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { BODY, INNER_EARS, MASCOT_VIEWBOX_SIZE, SMILE, SMILING_EYES, TAIL } from '@/components/mascot/mascotShapes';
import { createMascotSvg, serializeShape } from '@/components/mascot/mascotSvg';
import { heroColors } from '@/theme/fixedColors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

interface IconDefinition {
  fileName: string;
  size: number;
  svg: string;
  /** The drawing's share of the image width. */
  scale: number;
  background?: string;
}

/** Android tints these icons and reads only their alpha channel, so the face is cut out of the body. */
function createSilhouetteSvg(): string {
  return [
    `<svg viewBox="0 0 ${MASCOT_VIEWBOX_SIZE} ${MASCOT_VIEWBOX_SIZE}"><mask id="silhouette">`,
    ...[TAIL, BODY].map((shape) => serializeShape({ ...shape, color: 'white' })),
    ...[INNER_EARS, { ...SMILING_EYES, strokeWidth: 9 }, { ...SMILE, strokeWidth: 6 }].map((shape) =>
      serializeShape({ ...shape, color: 'black' }),
    ),
    '</mask><rect width="100%" height="100%" fill="white" mask="url(#silhouette)"/></svg>',
  ].join('');
}

// Android may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_ICON_SCALE = 0.56;

const ICONS: IconDefinition[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    svg: createMascotSvg('idle'),
    scale: 0.84,
    background: `linear-gradient(160deg, ${heroColors.gradient.join(', ')})`,
  },
  { fileName: 'adaptive-icon.png', size: 1024, svg: createMascotSvg('idle'), scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'monochrome-icon.png', size: 1024, svg: createSilhouetteSvg(), scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'notification-icon.png', size: 96, svg: createSilhouetteSvg(), scale: 1 },
  { fileName: 'splash-icon.png', size: 1024, svg: createMascotSvg('happy'), scale: 0.86 },
];

function createIconHtml({ size, svg, scale, background = 'transparent' }: IconDefinition): string {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <div style="display: grid; width: ${size * scale}px">${svg}</div>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
      await page.setContent(createIconHtml(icon));
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, icon.fileName), omitBackground: !icon.background });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
