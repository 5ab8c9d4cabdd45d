import {
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkPaint,
} from "@shopify/react-native-skia";

export interface PaintOptions {
  color: string;
  /** Strokes instead of filling. */
  strokeWidth?: number;
  /** Round by default. */
  strokeCap?: StrokeCap;
  blurSigma?: number;
}

export function createPaint({
  color,
  strokeWidth,
  strokeCap = StrokeCap.Round,
  blurSigma,
}: PaintOptions): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(strokeCap);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  if (blurSigma) {
    // Not disposed of: a native mask filter has no dispose method.
    paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true));
  }
  return paint;
}

/** Runs `draw` with a paint that is disposed of afterwards. */
export function withPaint(options: PaintOptions, draw: (paint: SkPaint) => void): void {
  const paint = createPaint(options);
  draw(paint);
  paint.dispose();
}
