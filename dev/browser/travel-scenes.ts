type Context = OffscreenCanvasRenderingContext2D;

/** Scenes are drawn in a square of this size, which is then cropped to the photo's proportions. */
const SIZE = 1200;

function createGradient(
  context: Context,
  top: number,
  bottom: number,
  colors: string[],
): CanvasGradient {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

function fillBand(context: Context, top: number, bottom: number, colors: string[]): void {
  context.fillStyle = createGradient(context, top, bottom, colors);
  context.fillRect(0, top, SIZE, bottom - top);
}

function fillPath(context: Context, style: string | CanvasGradient, svgPath: string): void {
  context.fillStyle = style;
  // oxlint-disable-next-line unicorn/no-array-fill-with-reference-type -- a canvas, not an array
  context.fill(new Path2D(svgPath));
}

/** A repeatable value from 0 to 1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

function drawGlow(context: Context, x: number, y: number, radius: number, color: string): void {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(0, color);
  gradient.addColorStop(0.45, `${color}80`);
  gradient.addColorStop(1, `${color}00`);
  context.fillStyle = gradient;
  context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
}

function drawSun(context: Context, x: number, y: number): void {
  drawGlow(context, x, y, 420, "#ffd9a0");
  fillPath(context, "#fffaf0", `M${x - 44} ${y} a44 44 0 1 0 88 0 a44 44 0 1 0 -88 0`);
}

function drawRidge(context: Context, baseY: number, height: number, colors: string[]): void {
  const points = Array.from({ length: SIZE / 4 + 1 }, (_, index) => {
    const x = index * 4;
    const relief = [1, 2.3, 5.1, 11.7, 27].reduce(
      (sum, frequency) => sum + (1 - Math.abs(Math.sin((x / 210 + baseY) * frequency))) / frequency,
      0,
    );
    return `L${x} ${baseY - height * relief}`;
  });
  const gradient = createGradient(context, baseY - height * 1.5, baseY + 120, colors);
  fillPath(context, gradient, `M0 ${SIZE} ${points.join(" ")} L${SIZE} ${SIZE} Z`);
}

function drawReflections(
  context: Context,
  centerX: number,
  top: number,
  spread: number,
  color: string,
): void {
  context.fillStyle = color;
  for (let index = 0; index < 420; index++) {
    const depth = getNoise(index) ** 1.6;
    const offset = (getNoise(index + 0.3) - getNoise(index + 0.5)) * spread * (0.4 + depth);
    context.fillRect(centerX + offset - 20, top + depth * 380, 14 + 70 * getNoise(index + 0.7), 3);
  }
}

function drawWingOverClouds(context: Context): void {
  fillBand(context, 0, 640, ["#16336e", "#3f74b8", "#a8bfd8", "#ffcf9a"]);
  fillBand(context, 640, SIZE, ["#f0c2a4", "#8f8fb8", "#59659b"]);
  drawSun(context, 330, 585);
  for (let index = 0; index < 900; index++) {
    const depth = (index / 900) ** 2;
    const [x, y, radius] = [getNoise(index) * SIZE, 650 + depth * 560, 14 + depth * 80];
    drawGlow(context, x + radius / 3, y + radius / 2, radius, "#8a8bb5");
    drawGlow(context, x, y, radius * 0.8, "#ffe6d2");
  }
  const wingGradient = createGradient(context, 620, 1100, ["#f4ece6", "#8794ad"]);
  fillPath(context, wingGradient, "M1200 800 L590 640 L545 662 L930 920 L1200 1130 Z");
  fillPath(context, "#14284f", "M590 640 Q560 610 522 480 L498 486 Q515 620 545 662 Z");
}

function drawSkyline(context: Context): void {
  fillBand(context, 0, 820, ["#101a45", "#4a3a7c", "#d9687a", "#ffbf7a"]);
  fillBand(context, 820, SIZE, ["#7a4468", "#1a1c42", "#0a0e26"]);
  for (const [layer, color] of ["#6b4474", "#171a38"].entries()) {
    for (let left = layer * 17; left < SIZE; left += 58) {
      const height = 70 + 400 * getNoise(left) * Math.sin((Math.PI * left) / SIZE) ** 2;
      fillPath(
        context,
        color,
        `M${left} 822 v${-height} h24 l2 ${-height / 7} l2 ${height / 7} h24 v${height} Z`,
      );
      context.fillStyle = "#ffd98c";
      for (let index = 0; index < layer * Math.floor(height / 15 - 1) * 4; index++) {
        const isLit = getNoise(left + index * 0.37) > 0.55;
        if (isLit) context.fillRect(left + 7 + (index % 4) * 11, 804 - (index >> 2) * 15, 5, 7);
      }
    }
  }
  drawReflections(context, 600, 826, 760, "#ffc47d55");
}

function drawMountains(context: Context): void {
  fillBand(context, 0, SIZE, ["#5b9bd0", "#f6dcc0", "#ffd0a0"]);
  drawSun(context, 800, 400);
  drawRidge(context, 620, 170, ["#a9a6cb", "#f4d6c4"]);
  drawRidge(context, 770, 150, ["#6679ab", "#c9bfd0"]);
  drawRidge(context, 930, 140, ["#34527f", "#8496b8"]);
  drawRidge(context, 1110, 120, ["#12293f", "#24465f"]);
}

function drawBay(context: Context): void {
  fillBand(context, 0, 660, ["#1f83c9", "#8fd0ea", "#fdeed2"]);
  drawSun(context, 430, 330);
  drawRidge(context, 668, 46, ["#5f97a6", "#9cc6c8"]);
  fillBand(context, 660, SIZE, ["#17709f", "#1fb2bd", "#9fead6"]);
  drawReflections(context, 430, 664, 260, "#ffffff66");
  fillPath(context, "#ffffffcc", "M0 1010 Q420 960 700 1030 T1200 1060 V1200 H0 Z");
  fillPath(context, "#f3ddb0", "M0 1036 Q420 984 700 1054 T1200 1080 V1200 H0 Z");
  fillPath(context, "#ffffff", "M760 560 Q830 660 846 756 H760 Z M750 590 L686 756 H750 Z");
  fillPath(context, "#b3402f", "M676 766 H860 L834 794 H704 Z");
}

const SCENES = [
  { draw: drawWingOverClouds, width: 1200, height: 900 },
  { draw: drawMountains, width: 900, height: 1200 },
  { draw: drawBay, width: 1200, height: 1200 },
  { draw: drawSkyline, width: 1200, height: 900 },
];

export function drawTravelScene(index: number): OffscreenCanvas {
  const { draw, width, height } = SCENES[index % SCENES.length];
  const canvas = new OffscreenCanvas(width, height);
  // willReadFrequently selects the CPU rasteriser, which is faster than software WebGL.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  context.translate((width - SIZE) / 2, (height - SIZE) / 2);
  draw(context);
  return canvas;
}
