import {
  BlendMode,
  Skia,
  VertexMode,
  type SkCanvas,
  type SkPaint,
  type SkPoint,
  type SkRuntimeEffect,
} from "@shopify/react-native-skia";

export interface RibbonPoint extends SkPoint {
  halfWidth: number;
  opacity: number;
}

/** Triangles whose texture coordinates are (opacity, position across the ribbon from -1 to 1). */
export interface RibbonMesh {
  positions: SkPoint[];
  coordinates: SkPoint[];
  indices: number[];
}

export interface RibbonStyle {
  /** Straight RGBA at the centre line. */
  centerColor: readonly number[];
  edgeColor: readonly number[];
  /** The fraction of the half width up to which the ribbon is solid. */
  solidFraction: number;
}

const RIBBON_SOURCE = `
uniform half4 centerColor;
uniform half4 edgeColor;
uniform half solidFraction;

half4 main(float2 coordinate) {
  half across = half(abs(coordinate.y));
  half4 color = mix(centerColor, edgeColor, smoothstep(0.0, 0.6, across));
  half alpha = color.a * half(saturate(coordinate.x)) * (1.0 - smoothstep(solidFraction, 1.0, across));
  return half4(color.rgb * alpha, alpha);
}`;

/** Skia's CPU rasteriser drops a triangle whose texture coordinates have no area. */
const COORDINATE_JITTER = 0.002;

let ribbonEffect: SkRuntimeEffect | null = null;

export function createRibbonPaint({ centerColor, edgeColor, solidFraction }: RibbonStyle): SkPaint {
  ribbonEffect ??= Skia.RuntimeEffect.Make(RIBBON_SOURCE);
  if (!ribbonEffect) throw new Error("RIBBON_SOURCE failed to compile.");
  const shader = ribbonEffect.makeShader([...centerColor, ...edgeColor, solidFraction]);
  const paint = Skia.Paint();
  paint.setShader(shader);
  shader.dispose();
  return paint;
}

export function createRibbonMesh(): RibbonMesh {
  return { positions: [], coordinates: [], indices: [] };
}

/** Adds a soft line along `points`. Unlike a stroke, its width and opacity vary along it. */
export function addRibbon(mesh: RibbonMesh, points: readonly RibbonPoint[]): void {
  points.forEach(({ x, y, halfWidth, opacity }, index) => {
    const previous = points[index - 1] ?? points[index];
    const next = points[index + 1] ?? points[index];
    const alongX = next.x - previous.x;
    const alongY = next.y - previous.y;
    const scale = halfWidth / (Math.sqrt(alongX * alongX + alongY * alongY) || 1);
    const vertexIndex = mesh.positions.length;
    const coordinateX = opacity + (index % 2) * COORDINATE_JITTER;
    mesh.positions.push(
      { x: x + alongY * scale, y: y - alongX * scale },
      { x: x - alongY * scale, y: y + alongX * scale },
    );
    mesh.coordinates.push({ x: coordinateX, y: -1 }, { x: coordinateX, y: 1 });
    if (index === 0) return;
    mesh.indices.push(
      vertexIndex - 2,
      vertexIndex - 1,
      vertexIndex,
      vertexIndex,
      vertexIndex - 1,
      vertexIndex + 1,
    );
  });
}

export function drawRibbonMesh(canvas: SkCanvas, mesh: RibbonMesh, paint: SkPaint): void {
  if (mesh.indices.length === 0) return;
  const vertices = Skia.MakeVertices(
    VertexMode.Triangles,
    mesh.positions,
    mesh.coordinates,
    undefined,
    mesh.indices,
  );
  canvas.drawVertices(vertices, BlendMode.Src, paint);
  vertices.dispose();
}
