/** `npm run icons`: renders the brand mark to the PNG files in assets/. */
import { chromium } from '@playwright/test';

import { brandMark } from '@/theme/brand-mark';
import { applyOpacity, colors, gradient } from '@/theme/tokens';

import { findChromiumPath } from './chromium';
import { runScript } from './run-script';

const ICON_SIZE_PX = 1024;
const GLOW = `radial-gradient(circle at 50% 35%, ${applyOpacity('primary', 'fill')}, transparent 75%)`;

/** Android masks an adaptive icon to its central 61%, so its mark is smaller. */
const ICONS = [
  {
    name: 'icon',
    markRatio: 0.68,
    arcStroke: 'url(#level)',
    background: `${GLOW} ${colors.background}`,
  },
  { name: 'adaptive-icon', markRatio: 0.46, arcStroke: 'url(#level)', background: 'none' },
  { name: 'monochrome-icon', markRatio: 0.46, arcStroke: colors.onSurface, background: 'none' },
];

function formatIconPage({ markRatio, arcStroke, background }: (typeof ICONS)[number]): string {
  const { viewBoxSize, arcs, bars } = brandMark;
  const stops = gradient.map(
    (color, index) => `<stop offset="${index / (gradient.length - 1)}" stop-color="${color}"/>`,
  );
  return `
    <body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}">
      <svg width="${ICON_SIZE_PX * markRatio}" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}" fill="none" stroke-linecap="round">
        <linearGradient id="level" x1="0" y1="1" x2="0" y2="0">${stops.join('')}</linearGradient>
        <path d="${arcs.path}" stroke="${arcStroke}" stroke-width="${arcs.strokeWidth}"/>
        <path d="${bars.path}" stroke="${colors.onSurface}" stroke-width="${bars.strokeWidth}"/>
      </svg>
    </body>`;
}

void runScript(async () => {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const icon of ICONS) {
    await page.setContent(formatIconPage(icon));
    await page.screenshot({
      path: `assets/${icon.name}.png`,
      omitBackground: icon.background === 'none',
    });
  }
  await browser.close();
});
