import type { ReactNode } from 'react';

type Spot = [x: number, y: number, scale: number];

const BALLOONS: Spot[] = [
  [210, 250, 1.25],
  [370, 400, 0.6],
  [90, 450, 0.45],
  [1130, 190, 0.7],
  [1290, 360, 1],
  [1040, 470, 0.4],
];
const CHIMNEYS: Spot[] = [
  [90, 840, 1],
  [200, 850, 1.35],
  [320, 850, 0.8],
  [1110, 850, 0.75],
  [1230, 850, 1.25],
  [1360, 840, 0.95],
];

function at([x, y, scale]: Spot): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function Skyline(): ReactNode {
  return (
    <svg
      aria-hidden
      viewBox="0 0 1440 900"
      preserveAspectRatio="xMidYMax slice"
      className="fixed inset-0 size-full"
    >
      {BALLOONS.map((spot) => (
        <g key={at(spot)} transform={at(spot)}>
          <path d="M-10 58C-24 38-46 22-46-6a46 46 0 0 1 92 0c0 28-22 44-36 64Z" className="fill-accent" />
          <path d="M-5 58C-34 6-32-52 0-52S34 6 5 58Z" className="fill-accent-tint" />
          <path d="M-2 58C-11 6-12-52 0-52S11 6 2 58Z" className="fill-accent" />
          <rect x="-7" y="65" width="14" height="11" rx="3" className="fill-rock-cap" />
        </g>
      ))}
      <path
        d="M0 720c140-60 260 20 420-10s240-70 420-30 360-70 600-10v230H0Z"
        className="fill-rock opacity-35"
      />
      {CHIMNEYS.map((spot) => (
        <g key={at(spot)} transform={at(spot)}>
          <path d="M-84 20C-46-40-22-110-10-180h20C22-110 46-40 84 20Z" className="fill-rock" />
          <path
            d="M-6-208 14-204 38-180 20-174-30-175-38-183ZM-7-70v-16a7 7 0 0 1 14 0v16Z"
            className="fill-rock-cap"
          />
        </g>
      ))}
      <path d="M0 820c240-30 460 40 720 30s480-60 720-30v80H0Z" className="fill-rock" />
    </svg>
  );
}
