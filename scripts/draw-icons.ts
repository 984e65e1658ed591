import { chromium } from '@playwright/test';

import { light } from '../src/theme/colors';
import { browserOptions } from './browser';

/** An open clapper over a circled take, on a 1024 square. */
function mark(scale: number, ground: string): string {
  const stripes = (slant: number): string =>
    [0, 1, 2, 3]
      .map((index) => `<path d="M${index * 170 + (slant > 0 ? 10 : 50)} 0h85l${slant} 92h-85z"/>`)
      .join('');
  const stick = (slant: number): string =>
    `<g clip-path="url(#stick)">
      <g fill="${light.stripe}">${stripes(slant)}</g></g>
     <rect width="640" height="92" rx="20" fill="none" stroke="${light.stripe}" stroke-width="14"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" style="display:block">
    <clipPath id="stick"><rect width="640" height="92" rx="20"/></clipPath>
    <rect width="1024" height="1024" fill="${ground}"/>
    <g transform="translate(512 512) scale(${scale}) translate(-320 -250)">
      <g transform="translate(0 -4) rotate(-12 0 92)">${stick(-40)}</g>
      <g transform="translate(0 112)">${stick(40)}</g>
      <rect x="-7" y="232" width="654" height="384" rx="48" fill="${light.selected}"/>
      <circle cx="320" cy="424" r="122" fill="none" stroke="${light.readout}" stroke-width="36"/>
      <circle cx="320" cy="424" r="52" fill="none" stroke="${light.readout}" stroke-width="36"/>
    </g></svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(browserOptions());
  const pictures = [
    { name: 'icon', size: 1024, svg: mark(1, light.readout) },
    // Small enough for Android's round mask.
    { name: 'mark', size: 1024, svg: mark(0.62, 'none') },
    { name: 'favicon', size: 48, svg: mark(1.25, light.readout) },
  ];
  for (const { name, size, svg } of pictures) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">${svg}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name === 'mark' });
  }
  await browser.close();
}

void drawIcons();
