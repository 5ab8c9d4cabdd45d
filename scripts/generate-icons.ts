import sharp, { type Sharp } from "sharp";

import { writeImage } from "./lib/command";

const SIZE = 1024;
const AMBER = "#F5A843";
const NIGHT = "#05070D";
const EARTH = { x: 690, y: 1560, radius: 960 };

/** The flight, as a quadratic Bézier curve from the ground to the aircraft's tail. */
const ARC = { start: [196, 836], control: [250, 440], end: [612, 362] };
/** The right half of an airliner seen from above, nose up, centred on the origin. */
const HALF_AIRCRAFT =
  "M0-100C7-100 12-84 12-68V-30L94 24Q98 27 98 32V43L12 16 9 66 36 87V98L0 89H-1V-100Z";

function drawAircraft(color: string): string {
  const [controlX, controlY] = ARC.control;
  const [endX, endY] = ARC.end;
  const headingDeg = 90 + (Math.atan2(endY - controlY, endX - controlX) * 180) / Math.PI;
  return `
    <g fill="${color}" stroke="${color}" stroke-width="4" stroke-linejoin="round"
       transform="translate(${endX} ${endY}) rotate(${headingDeg}) scale(1.4) translate(0 -108)">
      <path d="${HALF_AIRCRAFT}"/><path d="${HALF_AIRCRAFT}" transform="scale(-1 1)"/>
    </g>`;
}

function drawArc(stroke: string, width: number, attributes = ""): string {
  return `<path d="M${ARC.start}Q${ARC.control} ${ARC.end}" fill="none" stroke="${stroke}"
    stroke-width="${width}" stroke-linecap="round" ${attributes}/>`;
}

function drawEarthCircle(attributes: string): string {
  return `<circle cx="${EARTH.x}" cy="${EARTH.y}" r="${EARTH.radius}" ${attributes}/>`;
}

/** The full-colour scene. It extends past the icon's square, for Android's parallax margin. */
function drawScene(): string {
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
      <linearGradient id="trail" x1="0" y1="1" x2="1" y2="0">
        <stop stop-color="#EE8A2A"/><stop offset=".55" stop-color="${AMBER}"/>
        <stop offset="1" stop-color="#FFD08A"/>
      </linearGradient>
      <filter id="glow" x="-50%" y="-50%" width="200%" height="200%">
        <feGaussianBlur stdDeviation="30"/>
      </filter>
    </defs>
    <rect x="-${SIZE}" y="-${SIZE}" width="${SIZE * 3}" height="${SIZE * 3}" fill="url(#sky)"/>
    ${drawEarthCircle(`fill="url(#ground)" stroke="#B5DCFF" stroke-width="7"`)}
    ${drawArc(AMBER, 60, `opacity=".5" filter="url(#glow)"`)}
    ${drawArc("url(#trail)", 46)}
    ${drawAircraft("#FFF6E8")}`;
}

/** The scene in white strokes, for icons that the system tints. */
function drawGlyph(strokeWidth: number): string {
  return `
    <path d="M400 732A${EARTH.radius} ${EARTH.radius} 0 0 1 870 704" fill="none" stroke="#FFF"
      stroke-width="${strokeWidth}" stroke-linecap="round"/>
    ${drawArc("#FFF", strokeWidth)}
    ${drawAircraft("#FFF")}`;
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
  const scene = drawScene();
  const roundedScene = `
    <clipPath id="corners"><rect width="${SIZE}" height="${SIZE}" rx="230"/></clipPath>
    <g clip-path="url(#corners)">${scene}</g>`;
  // The App Store rejects an icon with an alpha channel.
  await writeImage("assets/icons/icon.png", renderSvg(scene, 1).removeAlpha());
  // Android guarantees only the central circle of an adaptive icon, 61% of its width.
  await writeImage("assets/icons/adaptive-foreground.png", renderSvg(scene, 0.58));
  await writeImage("assets/icons/adaptive-monochrome.png", renderSvg(drawGlyph(50), 0.54));
  await writeImage("assets/icons/notification.png", renderSvg(drawGlyph(70), 1.1, 96));
  // Android masks a splash icon to a circle.
  await writeImage("assets/icons/splash.png", renderSvg(roundedScene, 0.8));
}

void generateIcons();
