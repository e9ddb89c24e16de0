export interface Light {
  /** From the zenith to the horizon. */
  sky: string[];
  /** Multiplied into the sunny and the shaded side of everything. */
  sun: string;
  shadow: string;
  /** What distant things fade to. */
  haze: string;
  ink: string;
  lampsLit?: boolean;
}

export const LIGHTS = {
  dawn: {
    sky: ['#454a9b', '#a870b2', '#f79a98', '#ffe0a3'],
    sun: '#ffd6b8',
    shadow: '#a06c9c',
    haze: '#dc9cae',
    ink: '#35203f',
  },
  sunrise: {
    sky: ['#3f9bb0', '#9fd0c6', '#ffe0ac', '#ffb877'],
    sun: '#ffe6c2',
    shadow: '#b48a96',
    haze: '#ebbba2',
    ink: '#3f2c3e',
  },
  morning: {
    sky: ['#5eb0e2', '#9ad3ec', '#dbeee9', '#fff1d2'],
    sun: '#fff6e6',
    shadow: '#b5929c',
    haze: '#bccbdc',
    ink: '#3c3040',
  },
  noon: {
    sky: ['#1f74c9', '#489de2', '#8ccaf0', '#d6edf5'],
    sun: '#fff8ea',
    shadow: '#bd918c',
    haze: '#a9c4e0',
    ink: '#422d35',
  },
  golden: {
    sky: ['#ee9446', '#f9b95c', '#ffd986', '#fff0bd'],
    sun: '#ffe2ae',
    shadow: '#a06468',
    haze: '#eeb088',
    ink: '#4b2529',
  },
  sunset: {
    sky: ['#63307a', '#c8476f', '#fa7c54', '#ffcb69'],
    sun: '#ffb683',
    shadow: '#9f4b70',
    haze: '#dd7270',
    ink: '#36172f',
  },
  rose: {
    sky: ['#9a8cd6', '#e2a6cf', '#ffc4c2', '#ffe6cc'],
    sun: '#ffe2d6',
    shadow: '#b97fa3',
    haze: '#e0adc4',
    ink: '#472846',
  },
  dusk: {
    sky: ['#212a68', '#4a4597', '#a9649f', '#f9a583'],
    sun: '#eeb3a2',
    shadow: '#695491',
    haze: '#86649f',
    ink: '#1f1838',
    lampsLit: true,
  },
  night: {
    sky: ['#0d1840', '#182e66', '#2a4f8c', '#5581ae'],
    sun: '#e0b495',
    shadow: '#4e5590',
    haze: '#36518a',
    ink: '#111735',
    lampsLit: true,
  },
  winter: {
    sky: ['#7f9fd0', '#adc5e5', '#dce2f0', '#fceae2'],
    sun: '#fff6f0',
    shadow: '#a9a8cc',
    haze: '#ccd6ea',
    ink: '#353652',
    lampsLit: true,
  },
  lamp: { sky: ['#2a1612', '#3d2018'], sun: '#fff0d6', shadow: '#b07e6c', haze: '#ffc46b', ink: '#2a1310' },
} satisfies Record<string, Light>;

export const TUFF = '#f4d9b0';
export const CHALK = '#fbf0de';
export const PINK = '#f6b8a6';
export const RUST = '#e8936c';
export const OCHRE = '#eec073';
export const BASALT = '#7b5d57';
export const SAND = '#dcb583';
export const GRASS = '#93ad58';
export const LEAF = '#5f9650';
export const AUTUMN = '#f2b134';
export const BLOSSOM = '#ffd0dc';
export const SNOW = '#ffffff';
export const WOOD = '#8a5535';
export const CLAY = '#cf6a3c';
export const LEAD = '#8fa2b5';
export const CREAM = '#fff3d9';
export const RED = '#dc3f2e';
export const ORANGE = '#ff7a1a';
export const GOLD = '#f8bf3f';
export const TEAL = '#1f9c9c';
export const LAPIS = '#24509e';
export const PLUM = '#7a3f86';
export const FLAME = '#ffd470';
