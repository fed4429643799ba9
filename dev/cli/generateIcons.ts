import { chromium } from '@playwright/test';

import { COLORS, type ColorScheme } from '@/shared/constants/colors';
import { LANDSCAPE_COLORS } from '@/shared/constants/landscapeColors';

import { CHROMIUM_ARGS, findChromium } from './findChromium';

const SIZE_PIXELS = 1024;

// The header's landscape, redrawn in a 100 unit square with shapes that stay legible at icon size.
const FAR_HILL = 'M-30 66C0 48 20 60 42 58S84 40 130 52V130H-30Z';
const NEAR_HILL = 'M-30 80C0 60 26 72 50 74S90 60 130 70V130H-30Z';
const TRAIL = 'M30 104C36 88 66 90 64 78S58 66 72 57';
const SUN = 'cx="42" cy="47"';
const TRAIL_STYLE = 'fill="none" stroke-width="4.5" stroke-linecap="round" stroke-dasharray="4 9"';

// Android shows only the central two thirds of an adaptive icon layer.
const ADAPTIVE_VIEW_BOX = '-25 -25 150 150';

function drawSky(scheme: ColorScheme): string {
  const { skyTop, skyBottom } = LANDSCAPE_COLORS[scheme][scheme === 'dark' ? 'night' : 'morning'];
  return `<linearGradient id="sky" x2="0" y2="60" gradientUnits="userSpaceOnUse">
      <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
    </linearGradient>
    <rect x="-30" y="-30" width="160" height="160" fill="url(#sky)"/>`;
}

function drawGround(): string {
  const { sun, skyBottom } = LANDSCAPE_COLORS.light.morning;
  return `<circle ${SUN} r="29" fill="${sun}" opacity="0.25"/><circle ${SUN} r="19" fill="${sun}"/>
    <path d="${FAR_HILL}" fill="${COLORS.dark.accentText}"/>
    <path d="${NEAR_HILL}" fill="${COLORS.light.accentFill}"/>
    <path d="${TRAIL}" stroke="${skyBottom}" ${TRAIL_STYLE}/>`;
}

function drawSilhouette(): string {
  return `<mask id="shape">
      <circle ${SUN} r="19" fill="white"/>
      <path d="${FAR_HILL}" fill="white" stroke="black" stroke-width="5"/>
      <path d="${TRAIL}" stroke="black" ${TRAIL_STYLE}/>
    </mask>
    <circle cx="50" cy="50" r="42" mask="url(#shape)"/>`;
}

function drawSplash(scheme: ColorScheme): string {
  return `<clipPath id="circle"><circle cx="50" cy="50" r="50"/></clipPath>
    <g clip-path="url(#circle)">${drawSky(scheme)}${drawGround()}</g>`;
}

const IMAGES = [
  { name: 'icon', content: drawSky('light') + drawGround() },
  { name: 'adaptive-icon-background', content: drawSky('light'), viewBox: ADAPTIVE_VIEW_BOX },
  { name: 'adaptive-icon-foreground', content: drawGround(), viewBox: ADAPTIVE_VIEW_BOX },
  { name: 'adaptive-icon-monochrome', content: drawSilhouette(), viewBox: ADAPTIVE_VIEW_BOX },
  { name: 'splash-icon', content: drawSplash('light') },
  { name: 'splash-icon-dark', content: drawSplash('dark') },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGS });
  const page = await browser.newPage({ viewport: { width: SIZE_PIXELS, height: SIZE_PIXELS } });
  for (const { name, content, viewBox = '0 0 100 100' } of IMAGES) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="${viewBox}" style="display:block">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
