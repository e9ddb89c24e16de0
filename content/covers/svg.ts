export const WIDTH = 900;
export const HEIGHT = 600;

export type Point = [x: number, y: number];

export const fill = (path: string, color: string, opacity = 1): string =>
  `<path d="${path}" fill="${color}" fill-opacity="${opacity}" fill-rule="evenodd"/>`;

export const line = (path: string, color: string, width: number, opacity = 1): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const dashes = (path: string, color: string, width: number, pattern: string): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${pattern}"/>`;

export const ring = (x: number, y: number, rx: number, ry = rx): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

export const oval = (x: number, y: number, rx: number, ry: number, color: string, opacity = 1): string =>
  fill(ring(x, y, rx, ry), color, opacity);

export const dot = (x: number, y: number, radius: number, color: string, opacity = 1): string =>
  fill(ring(x, y, radius), color, opacity);

export const box = (x: number, y: number, width: number, height: number, color: string, corner = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${color}"/>`;

/** The outline of a round arch that stands on (x, y). */
export const arch = (x: number, y: number, width: number, height: number): string =>
  `M${x - width / 2} ${y}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${y}Z`;

export const pointedArch = (x: number, y: number, width: number, height: number): string =>
  `M${x - width / 2} ${y}v${width * 0.65 - height}q0 ${-width * 0.42} ${width / 2} ${-width * 0.65}q${width / 2} ${width * 0.23} ${width / 2} ${width * 0.65}V${y}Z`;

export const move = (x: number, y: number, scale: number, markup: string, degrees = 0): string =>
  `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale} ${Math.abs(scale)})">${markup}</g>`;

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Copies turned evenly round the origin. */
export const around = (count: number, draw: (index: number) => string): string =>
  repeat(count, (index) => move(0, 0, 1, draw(index), (index * 360) / count));

/** Continues a path with a smooth curve guided by the points. */
export const curve = (points: Point[]): string =>
  points
    .map(([x, y], index) => {
      const [nextX, nextY] = points[index + 1] ?? [x, y];
      return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
    })
    .join('');

export const cycle = (colors: readonly string[], index: number): string =>
  colors[index % colors.length] ?? 'none';
