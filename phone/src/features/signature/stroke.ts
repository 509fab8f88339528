export interface Point {
  x: number;
  y: number;
}

export interface Stroke {
  /** SVG path data up to the midpoint before `lastPoint`. */
  curves: string;
  firstPoint: Point;
  lastPoint: Point;
  /** The greatest distance of any point from `firstPoint`, which a trembling finger cannot add up. */
  extent: number;
}

/** In density-independent pixels: about 6 mm. */
const MIN_SIGNATURE_EXTENT = 40;

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function startStroke(point: Point): Stroke {
  'worklet';
  return { curves: `M${formatPoint(point)}`, firstPoint: point, lastPoint: point, extent: 0 };
}

/** Joins the midpoints between touch samples with quadratic curves, which leaves no corners. */
export function extendStroke(stroke: Stroke, point: Point): Stroke {
  'worklet';
  const { firstPoint, lastPoint } = stroke;
  const midpoint = { x: (lastPoint.x + point.x) / 2, y: (lastPoint.y + point.y) / 2 };
  return {
    curves: `${stroke.curves}Q${formatPoint(lastPoint)} ${formatPoint(midpoint)}`,
    firstPoint,
    lastPoint: point,
    extent: Math.max(stroke.extent, Math.hypot(point.x - firstPoint.x, point.y - firstPoint.y)),
  };
}

export function toPathData(stroke: Stroke): string {
  'worklet';
  return `${stroke.curves}L${formatPoint(stroke.lastPoint)}`;
}

/** An empty pad, dots and a short accidental line are not a signature. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  return strokes.reduce((total, stroke) => total + stroke.extent, 0) >= MIN_SIGNATURE_EXTENT;
}
