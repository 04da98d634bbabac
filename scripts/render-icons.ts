// Usage: npx tsx scripts/render-icons.ts
import sharp from 'sharp';
import { BRAND_MARK_SVG } from '@/ui/brand-mark-svg';
import { BRAND_COLORS } from '@/ui/tokens';
import { runMain } from './run-main';

const ICON_SIZE_PX = 1024;
/** Android masks an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_MARGIN_PX = 192;

runMain(async () => {
  const mark = sharp(Buffer.from(BRAND_MARK_SVG));
  await mark
    .clone()
    .resize(ICON_SIZE_PX)
    .flatten({ background: BRAND_COLORS.background })
    .toFile('assets/brand/icon.png');
  await mark
    .resize(ICON_SIZE_PX - 2 * ADAPTIVE_MARGIN_PX)
    .extend({
      top: ADAPTIVE_MARGIN_PX,
      bottom: ADAPTIVE_MARGIN_PX,
      left: ADAPTIVE_MARGIN_PX,
      right: ADAPTIVE_MARGIN_PX,
      background: 'transparent',
    })
    .toFile('assets/brand/mark.png');
});
