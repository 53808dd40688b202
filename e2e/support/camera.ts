import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { raw } from 'bwip-js/node';

import type { AppDriver } from './AppDriver';
import { createLaunchOptions } from './chromium';

const VIDEO_PATH = path.resolve(`test-results/camera-${process.pid}.y4m`);
const FRAME = { width: 720, height: 1280 };
const BAR_HEIGHT = 130;
const MODULE_WIDTH = 3;
const QUIET_ZONE_WIDTH = 36;
const BARS_TOP = 450;
const LUMA = { bar: 20, label: 235, pack: 120 };
const NEUTRAL_CHROMA = 128;

/** The camera is denied until `showBarcodeToCamera` grants it. */
export const CAMERA_LAUNCH_OPTIONS = createLaunchOptions([
  '--deny-permission-prompts',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
]);

/** Returns one row of pixels across the bars. */
function drawBars(symbology: string, text: string): Buffer {
  const [symbol] = raw({ bcid: symbology, text });
  if (!symbol || !('sbs' in symbol)) throw new Error(`Symbology ${symbology} is not linear`);
  return Buffer.concat(
    symbol.sbs.map((moduleCount, index) => Buffer.alloc(moduleCount * MODULE_WIDTH, index % 2 ? LUMA.label : LUMA.bar)),
  );
}

/** Returns a one-frame YUV4MPEG2 video of a label with `bars`, which Chromium plays in a loop. */
function createVideo(bars: Buffer): Buffer {
  const { width, height } = FRAME;
  const luma = Buffer.alloc(width * height, LUMA.pack);
  for (let row = -QUIET_ZONE_WIDTH; row < BAR_HEIGHT + QUIET_ZONE_WIDTH; row += 1) {
    const offset = (BARS_TOP + row) * width + Math.floor((width - bars.length) / 2);
    luma.fill(LUMA.label, offset - QUIET_ZONE_WIDTH, offset + bars.length + QUIET_ZONE_WIDTH);
    if (row >= 0 && row < BAR_HEIGHT) bars.copy(luma, offset);
  }
  const header = `YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}

/** Grants the camera and makes it film a barcode. It needs CAMERA_LAUNCH_OPTIONS and a closed Scanner. */
export async function showBarcodeToCamera(app: AppDriver, text: string, symbology = 'ean13'): Promise<void> {
  await mkdir(path.dirname(VIDEO_PATH), { recursive: true });
  await writeFile(VIDEO_PATH, createVideo(drawBars(symbology, text)));
  await app.page.context().grantPermissions(['camera']);
}
