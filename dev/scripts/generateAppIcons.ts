/** Draws the app icon, the launch logo and the notification icon into both native projects, and the favicon. */
import path from 'node:path';

import { chromium } from '@playwright/test';
import { PALETTES, TOUR_GRADIENTS } from '@spokeway/core/design/colors';

import { findChromium } from './chromium';
import { REPOSITORY_ROOT } from './python';

const { nodeBadge, onNodeBadge } = PALETTES.light;
const [darkTeal, lightTeal] = TOUR_GRADIENTS[0];
const STROKE = `fill="none" stroke="${onNodeBadge}" stroke-linecap="round" stroke-linejoin="round"`;

// The shapes lie on Android's adaptive icon grid of 108 units, whose middle 72 are visible.
const BACKGROUND = `
  <linearGradient id="teal" x2="1" y2="1">
    <stop offset=".35" stop-color="${darkTeal}"/><stop offset="1" stop-color="${lightTeal}"/>
  </linearGradient>
  <rect width="108" height="108" fill="url(#teal)"/>`;
const BICYCLE = `
  <g ${STROKE} stroke-width="2.2">
    <circle cx="44.5" cy="57.5" r="5.6"/><circle cx="63.5" cy="57.5" r="5.6"/>
    <path d="M44.5 57.5 50 49h10l-6.5 8.5zM53.5 57.5 48.8 46M46.8 46h4.2M63.5 57.5l-5-12.5h3.5"/>
  </g>`;
const FOREGROUND = `
  <path fill="none" stroke="${PALETTES.dark.accent}" stroke-width="5.5"
    d="M54 54C62 84 48 84 44 110M54 54C30 46 34 32 8 26M54 54C76 34 82 46 110 30"/>
  <circle cx="54" cy="54" r="21.5" fill="${nodeBadge}" stroke="${onNodeBadge}" stroke-width="3"/>
  ${BICYCLE}`;
const MONOCHROME = `<circle ${STROKE} stroke-width="3" cx="54" cy="54" r="21.5"/>${BICYCLE}`;

const SQUARE_ICON = { shapes: BACKGROUND + FOREGROUND, viewBox: '18 18 72 72' };
const ROUND_ICON = { ...SQUARE_ICON, style: 'clip-path: circle(50%)' };

interface Image {
  file: string;
  sizePx: number;
  shapes: string;
  viewBox?: string;
  style?: string;
}

const IOS = 'mobile/ios/Spokeway/Images.xcassets';
const MIPMAP = 'mobile/android/app/src/main/res/mipmap-xxxhdpi';
const DRAWABLE = 'mobile/android/app/src/main/res/drawable-xxxhdpi';

const IMAGES: Image[] = [
  { file: `${IOS}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024, ...SQUARE_ICON },
  { file: `${IOS}/LaunchLogo.imageset/LaunchLogo@2x.png`, sizePx: 288, ...ROUND_ICON },
  { file: `${IOS}/LaunchLogo.imageset/LaunchLogo@3x.png`, sizePx: 432, ...ROUND_ICON },
  { file: `${MIPMAP}/ic_launcher.png`, sizePx: 192, ...ROUND_ICON },
  { file: `${MIPMAP}/ic_launcher_background.png`, sizePx: 432, shapes: BACKGROUND },
  { file: `${MIPMAP}/ic_launcher_foreground.png`, sizePx: 432, shapes: FOREGROUND },
  { file: `${MIPMAP}/ic_launcher_monochrome.png`, sizePx: 432, shapes: MONOCHROME },
  { file: `${DRAWABLE}/launch_logo.png`, sizePx: 576, ...ROUND_ICON },
  { file: `${DRAWABLE}/ic_notification.png`, sizePx: 96, shapes: BICYCLE, viewBox: '36 36 36 36' },
  { file: 'web/public/favicon.png', sizePx: 96, ...ROUND_ICON },
];

async function generateAppIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { file, sizePx, shapes, viewBox = '0 0 108 108', style = '' } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position: fixed; inset: 0; ${style}">${shapes}</svg>`,
    );
    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, file),
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateAppIcons();
