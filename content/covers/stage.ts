import { createHash } from 'node:crypto';
import { mix, parseToRgb, rgb } from 'polished';
import { FLAME, LIGHTS, type Light } from './palette';
import { box, dot, HEIGHT, move, WIDTH } from './svg';

/** A drawing that takes its colours from the scene's light. */
export type Part = (stage: Stage) => string;
export type Layer = Part | string;
export interface Scene {
  light: Light;
  layers: Layer[];
}
export type Scenes = Record<string, Scene>;

export const blend = (from: string, to: string, share: number): string => mix(share, to, from);

function multiply(color: string, tint: string): string {
  const [a, b] = [parseToRgb(color), parseToRgb(tint)];
  const channel = (name: 'red' | 'green' | 'blue'): number => Math.round((a[name] * b[name]) / 255);
  return rgb(channel('red'), channel('green'), channel('blue'));
}

/** What one picture is drawn with: its light, its seeded chance and its SVG definitions. */
export class Stage {
  readonly definitions = new Map<string, string>();
  readonly light: Light;
  /** 0 is close by; 1 is lost in the haze. */
  distance = 0;
  private bytes: Buffer;
  private nextByte = 0;

  constructor(light: Light, seed: string) {
    this.light = light;
    this.bytes = Buffer.from(seed);
  }

  between(low: number, high: number): number {
    if (this.nextByte === 0) this.bytes = createHash('sha512').update(this.bytes).digest();
    const share = this.bytes.readUInt8(this.nextByte) / 256;
    this.nextByte = (this.nextByte + 1) % this.bytes.length;
    return low + share * (high - low);
  }

  jitter(reach: number): number {
    return this.between(-reach, reach);
  }

  lit(color: string): string {
    return this.hazy(multiply(color, this.light.sun));
  }

  shade(color: string): string {
    return this.hazy(multiply(color, this.light.shadow));
  }

  halfLit(color: string): string {
    return blend(this.lit(color), this.shade(color), 0.5);
  }

  dark(color: string): string {
    return blend(this.shade(color), this.hazy(this.light.ink), 0.75);
  }

  window(wall: string): string {
    return this.light.lampsLit && this.between(0, 1) < 0.7 ? FLAME : this.dark(wall);
  }

  gradient(colors: string[], direction: 'down' | 'across' = 'down', opacities: number[] = []): string {
    const stops = colors.map(
      (color, index) =>
        `<stop offset="${index / (colors.length - 1)}" stop-color="${color}" stop-opacity="${opacities[index] ?? 1}"/>`,
    );
    return this.define('linearGradient', direction === 'down' ? 'x2="0" y2="1"' : '', stops.join(''));
  }

  /** The fill of something round, lit from the left. */
  rounded(color: string): string {
    return this.gradient(
      [this.lit(color), this.lit(blend(color, '#fff', 0.15)), this.halfLit(color), this.shade(color)],
      'across',
    );
  }

  glow(x: number, y: number, radius: number, color: string, opacity = 0.8): string {
    const stop = (offset: number, share: number): string =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity * share}"/>`;
    return dot(x, y, radius, this.define('radialGradient', '', stop(0, 1) + stop(0.45, 0.4) + stop(1, 0)));
  }

  clip(path: string, markup: string): string {
    return `<g clip-path="${this.define('clipPath', '', `<path d="${path}" clip-rule="evenodd"/>`)}">${markup}</g>`;
  }

  draw(...layers: Layer[]): string {
    return layers.map((layer) => (typeof layer === 'string' ? layer : layer(this))).join('');
  }

  private hazy(color: string): string {
    return this.distance ? blend(color, this.light.haze, this.distance) : color;
  }

  private define(tag: string, attributes: string, content: string): string {
    const id = `d${createHash('sha256')
      .update(attributes + content)
      .digest('hex')
      .slice(0, 10)}`;
    this.definitions.set(id, `<${tag} id="${id}" ${attributes}>${content}</${tag}>`);
    return `url(#${id})`;
  }
}

/** Layers are listed from the back to the front. */
export const scene = (light: keyof typeof LIGHTS, ...layers: Layer[]): Scene => ({
  light: LIGHTS[light],
  layers,
});

export const part =
  (layers: (stage: Stage) => Layer[]): Part =>
  (stage) =>
    stage.draw(...layers(stage));

/** Stands parts on (x, y). A negative scale mirrors them. */
export const at =
  (x: number, y: number, scale: number, ...layers: Layer[]): Part =>
  (stage) =>
    move(x, y, scale, stage.draw(...layers));

export const far =
  (distance: number, ...layers: Layer[]): Part =>
  (stage) => {
    const before = stage.distance;
    stage.distance = distance;
    const markup = stage.draw(...layers);
    stage.distance = before;
    return markup;
  };

export function drawScene(seed: string, { light, layers }: Scene): string {
  const stage = new Stage(light, seed);
  const sky = stage.gradient([...light.sky, ...light.sky.slice(-1), ...light.sky.slice(-1)]);
  const body = stage.draw(box(0, 0, WIDTH, HEIGHT, sky), ...layers);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"><defs>${[...stage.definitions.values()].join('')}</defs>${body}</svg>`;
}
