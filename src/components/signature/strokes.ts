export interface Point {
  x: number;
  y: number;
}

export type Stroke = readonly Point[];

/** A contact that stays within this distance is a dot, not a line. */
const MIN_LINE_LENGTH = 8;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Joins the midpoints of adjacent samples with quadratic curves, which leaves no corners. */
export function toSvgPath(stroke: Stroke): string {
  const commands = stroke.map((point, index) => {
    if (index === 0) {
      // The short segment makes a single point render as a round dot.
      return `M${formatPoint(point)}h0.1`;
    }
    const next = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return commands.join('');
}

/** False for an empty pad and for accidental taps. */
export function containsLine(strokes: readonly Stroke[]): boolean {
  return strokes.some(
    ([start, ...points]) =>
      start !== undefined &&
      points.some(
        ({ x, y }) => Math.hypot(x - start.x, y - start.y) >= MIN_LINE_LENGTH,
      ),
  );
}
