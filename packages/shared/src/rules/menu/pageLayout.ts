interface Corner {
  x: number;
  y: number;
}

/** A run of text as recognition found it. Its corners go round the box from the top left. */
export interface TextFragment {
  text: string;
  corners: readonly [Corner, Corner, Corner, Corner];
}

/** A fragment on the straightened page, where text runs from `start` to `end` at the level `middle`. */
export interface PlacedText {
  text: string;
  start: number;
  end: number;
  middle: number;
  height: number;
}

// Shorter text can be taller than it is wide, and so says nothing about the page's direction.
const SHORTEST_TELLING_TEXT = 4;

export function cornersOfBox(
  left: number,
  top: number,
  width: number,
  height: number,
): TextFragment['corners'] {
  const [right, bottom] = [left + width, top + height];
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

function sumOfEdges(fragments: readonly TextFragment[], to: 1 | 3): Corner {
  return fragments.reduce(
    (sum, { corners }) => ({
      x: sum.x + corners[to].x - corners[0].x,
      y: sum.y + corners[to].y - corners[0].y,
    }),
    { x: 0, y: 0 },
  );
}

/**
 * Undoes a photo's tilt and rotation. `sideways` boxes came with their axes swapped, as they can on iOS,
 * and then do not tell which end of a row is its start.
 */
export function straightenPage(fragments: readonly TextFragment[]): {
  placed: PlacedText[];
  sideways: boolean;
} {
  const telling = fragments.filter(({ text }) => text.length >= SHORTEST_TELLING_TEXT);
  const [top, side] = [sumOfEdges(telling, 1), sumOfEdges(telling, 3)];
  const sideways = Math.hypot(side.x, side.y) > Math.hypot(top.x, top.y);
  const [reading, down] = sideways ? [side, top] : [top, side];
  const angle = Math.atan2(reading.y, reading.x);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const downwards = down.y * cos - down.x * sin < 0 ? -1 : 1;

  const placed = fragments.map(({ text, corners }) => {
    const along = corners.map(({ x, y }) => x * cos + y * sin);
    const across = corners.map(({ x, y }) => (y * cos - x * sin) * downwards);
    const [highest, lowest] = [Math.min(...across), Math.max(...across)];
    return {
      text,
      start: Math.min(...along),
      end: Math.max(...along),
      middle: (highest + lowest) / 2,
      height: lowest - highest,
    };
  });
  return { placed, sideways };
}
