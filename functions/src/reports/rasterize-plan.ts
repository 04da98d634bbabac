import path from 'node:path';
import sharp from 'sharp';
import type { Plan } from '@/domain/plan/plan';
import { renderPlanSvg } from '@/domain/plan/render-plan-svg';

const FONT_FILE_NAME = 'Archivo_600SemiBold.ttf';
/** An SVG is 72 dots per inch, so one plan unit becomes 2.5 pixels. */
const DENSITY_DPI = 180;

/**
 * The function's image may have no fonts. Rendering text with `fontfile` adds that file to the
 * process's fontconfig, where the SVG renderer then finds it.
 */
async function registerPlanFont(assetDirectory: string): Promise<void> {
  const fontfile = path.join(assetDirectory, 'fonts', FONT_FILE_NAME);
  await sharp({ text: { text: 'N', font: 'Archivo', fontfile } })
    .raw()
    .toBuffer();
}

export async function rasterizePlan(plan: Plan, assetDirectory: string): Promise<Buffer> {
  await registerPlanFont(assetDirectory);
  const svg = Buffer.from(renderPlanSvg(plan, '').source);
  return sharp(svg, { density: DENSITY_DPI }).png().toBuffer();
}
