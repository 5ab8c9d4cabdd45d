import sharp, { type Sharp } from "sharp";

import { writeImage } from "./lib/command";

const SIZE = 1024;
const AMBER = "#F5A843";
const NIGHT = "#05070D";
const EARTH = { x: 690, y: 1560, radius: 960 };

/** The flight, as a quadratic Bézier curve from the ground to the aircraft's tail. */
const ARC = { start: [172, 850], control: [226, 490], end: [520, 392] };
const ARC_RADIUS = 29;
/** The right half of an airliner seen from above, nose up, centred on the origin. */
const HALF_AIRCRAFT =
  "M0-100C7-100 12-84 12-68V-30L94 24Q98 27 98 32V43L12 16 9 66 36 87V98L0 89H-1V-100Z";

function drawAircraft(color: string): string {
  const [controlX, controlY] = ARC.control;
  const [endX, endY] = ARC.end;
  const headingDeg = 90 + (Math.atan2(endY - controlY, endX - controlX) * 180) / Math.PI;
  return `
    <g fill="${color}" stroke="${color}" stroke-width="6" stroke-linejoin="round"
       transform="translate(${endX} ${endY}) rotate(${headingDeg}) scale(1.7) translate(0 -122)">
      <path d="${HALF_AIRCRAFT}"/><path d="${HALF_AIRCRAFT}" transform="scale(-1 1)"/>
    </g>`;
}

/** A trail that widens from `startRadius` on the ground to ARC_RADIUS behind the aircraft. */
function drawArc(startRadius: number, attributes: string): string {
  const stepCount = 400;
  const circles = Array.from({ length: stepCount + 1 }, (_, step) => {
    const t = step / stepCount;
    const [x, y] = [0, 1].map(
      (axis) =>
        (1 - t) ** 2 * ARC.start[axis] +
        2 * t * (1 - t) * ARC.control[axis] +
        t ** 2 * ARC.end[axis],
    );
    const radius = startRadius + (ARC_RADIUS - startRadius) * t;
    return `M${x - radius} ${y}a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0`;
  });
  return `<path d="${circles.join("")}" ${attributes}/>`;
}

function drawEarthCircle(attributes: string): string {
  return `<circle cx="${EARTH.x}" cy="${EARTH.y}" r="${EARTH.radius}" ${attributes}/>`;
}

/** Extends past the icon's square, for Android's parallax margin. */
function drawEarth(): string {
  const earthGradient = `gradientUnits="userSpaceOnUse" cx="${EARTH.x}" cy="${EARTH.y}"`;
  return `
    <defs>
      <radialGradient id="sky" ${earthGradient} r="${EARTH.radius / 0.6}">
        <stop offset=".6" stop-color="#3C8CF0"/><stop offset=".62" stop-color="#1B4A9C"/>
        <stop offset=".68" stop-color="#0E2250"/><stop offset=".8" stop-color="#080F24"/>
        <stop offset="1" stop-color="${NIGHT}"/>
      </radialGradient>
      <radialGradient id="ground" ${earthGradient} r="${EARTH.radius}">
        <stop offset=".55" stop-color="#050A18"/><stop offset=".84" stop-color="#091A3C"/>
        <stop offset=".955" stop-color="#133A7C"/><stop offset="1" stop-color="#2F76D6"/>
      </radialGradient>
    </defs>
    <rect x="-${SIZE}" y="-${SIZE}" width="${SIZE * 3}" height="${SIZE * 3}" fill="url(#sky)"/>
    ${drawEarthCircle(`fill="url(#ground)" stroke="#B5DCFF" stroke-width="7"`)}`;
}

function drawFlight(): string {
  return `
    <defs>
      <linearGradient id="trail" x1="0" y1="1" x2="1" y2="0">
        <stop stop-color="#EE8A2A"/><stop offset=".55" stop-color="${AMBER}"/>
        <stop offset="1" stop-color="#FFD08A"/>
      </linearGradient>
      <filter id="glow" x="-50%" y="-50%" width="200%" height="200%">
        <feGaussianBlur stdDeviation="30"/>
      </filter>
    </defs>
    ${drawArc(20, `fill="${AMBER}" opacity=".65" filter="url(#glow)"`)}
    ${drawArc(9, `fill="url(#trail)"`)}
    ${drawAircraft("#FFF6E8")}`;
}

/** The scene in white, for icons that the system tints. */
function drawGlyph(): string {
  return `
    <path d="M330 770Q590 600 880 700Q600 670 330 770Z" fill="#FFF" stroke="#FFF" stroke-width="26"
      stroke-linejoin="round"/>
    ${drawArc(14, `fill="#FFF"`)}
    ${drawAircraft("#FFF")}`;
}

/** The scene fading to transparency, so that it has no edge on the splash background. */
function drawSplash(): string {
  const square = `width="${SIZE}" height="${SIZE}"`;
  return `
    <radialGradient id="fade">
      <stop offset=".3" stop-color="#FFF"/><stop offset="1" stop-color="#000"/>
    </radialGradient>
    <mask id="vignette"><rect ${square} fill="url(#fade)"/></mask>
    <g mask="url(#vignette)">${drawEarth()}</g>
    ${drawFlight()}`;
}

/** Rasterises `content`, scaled about the centre, at `pixelSize` pixels square. */
function renderSvg(content: string, scale: number, pixelSize = SIZE): Sharp {
  const viewSize = SIZE / scale;
  const viewOrigin = (SIZE - viewSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${viewOrigin} ${viewOrigin} ${viewSize} ${viewSize}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

async function generateIcons(): Promise<void> {
  const scene = drawEarth() + drawFlight();
  // The App Store rejects an icon with an alpha channel.
  await writeImage("assets/icons/icon.png", renderSvg(scene, 1).removeAlpha());
  // Android guarantees only the central circle of an adaptive icon, 61% of its width.
  await writeImage("assets/icons/adaptive-foreground.png", renderSvg(scene, 0.58));
  await writeImage("assets/icons/adaptive-monochrome.png", renderSvg(drawGlyph(), 0.54));
  await writeImage("assets/icons/notification.png", renderSvg(drawGlyph(), 1.15, 96));
  await writeImage("assets/icons/splash.png", renderSvg(drawSplash(), 1));
}

void generateIcons();
