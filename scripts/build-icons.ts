/** Renders the ball mark as the app icon, adaptive icon, splash icon and notification icon. */

import { chromium } from "@playwright/test";

import { chromiumLaunchOptions } from "./chromium";

const YELLOW = "#ffd02b";
const DARK_GREEN = "#0d3517";

const ICONS = [
  {
    name: "icon",
    size: 1024,
    ballScale: 0.7,
    ballColor: DARK_GREEN,
    background: YELLOW,
    radius: 0,
  },
  {
    name: "splash-icon",
    size: 512,
    ballScale: 0.66,
    ballColor: DARK_GREEN,
    background: YELLOW,
    radius: 6.6,
  },
  {
    name: "adaptive-icon",
    size: 1024,
    ballScale: 0.5,
    ballColor: DARK_GREEN,
    background: "none",
    radius: 0,
  },
  {
    name: "notification-icon",
    size: 96,
    ballScale: 1,
    ballColor: "#ffffff",
    background: "none",
    radius: 0,
  },
];

function renderSvg({ ballScale, ballColor, background, radius }: (typeof ICONS)[number]): string {
  return `<svg viewBox="-12 -12 24 24" style="position: fixed; inset: 0">
    <rect x="-12" y="-12" width="24" height="24" rx="${radius}" fill="${background}"/>
    <g transform="scale(${ballScale}) translate(-12 -12)" fill="none" stroke="${ballColor}"
      stroke-width="1.7" stroke-linejoin="round">
      <circle cx="12" cy="12" r="10"/>
      <path d="M12 7.6l4.2 3-1.6 5H9.4l-1.6-5z" fill="${ballColor}"/>
      <path d="M12 7.6V2M16.2 10.6l5.3-1.7M14.6 15.6l3.3 4.5M9.4 15.6l-3.3 4.5M7.8 10.6L2.5 8.9"/>
    </g>
  </svg>`;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(renderSvg(icon));
    await page.screenshot({ path: `apps/mobile/assets/${icon.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
