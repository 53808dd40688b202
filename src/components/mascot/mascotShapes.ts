export type MascotMood = 'idle' | 'happy' | 'searching' | 'worried' | 'sleepy';

/** An SVG path in a square of MASCOT_VIEWBOX_SIZE. It is stroked if `strokeWidth` is set, and filled otherwise. */
export interface MascotShape {
  path: string;
  color: string;
  strokeWidth?: number;
  opacity?: number;
}

interface MascotFace {
  features: MascotShape[];
  /** Drawn over `features`, and scaled vertically to blink. */
  openEyes: MascotShape[];
}

export const MASCOT_VIEWBOX_SIZE = 200;
export const EYE_CENTER = { x: 100, y: 105 };

const DARK_PURPLE = '#2A1659';
const PURPLE = '#7449DB';
const LIGHT_PURPLE = '#A78BFA';
const GOLD = '#FCD34D';
const WHITE = '#FFFFFF';

function createEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}z`;
}

function createEye(x: number, y: number, radius: number): MascotShape[] {
  return [
    { path: createEllipsePath(x, y, radius, radius * 1.15), color: DARK_PURPLE },
    { path: createEllipsePath(x + radius * 0.35, y - radius * 0.42, radius * 0.36), color: WHITE },
    { path: createEllipsePath(x - radius * 0.35, y + radius * 0.45, radius * 0.16), color: WHITE },
  ];
}

const SHADOW = { path: createEllipsePath(100, 187, 58, 6), color: '#172033', opacity: 0.14 };
export const TAIL = { path: 'M152 166q36 2 33-32', color: PURPLE, strokeWidth: 14 };
export const INNER_EARS = {
  path: 'M49 63q-2-16 2-28q11 6 19 16q-12 4-21 12zM151 63q2-16-2-28q-11 6-19 16q12 4 21 12z',
  color: '#F9C4E1',
};
const BELLY = { path: createEllipsePath(100, 162, 32, 18), color: '#DDD2FD' };
const PAWS = { path: createEllipsePath(70, 179, 16, 9) + createEllipsePath(130, 179, 16, 9), color: LIGHT_PURPLE };
const CHEEKS = {
  path: createEllipsePath(55, 124, 10, 6) + createEllipsePath(145, 124, 10, 6),
  color: '#F9A8D4',
  opacity: 0.75,
};
const NOSE = { path: 'M95 114h10q2 1 0 3l-5 4-5-4q-2-2 0-3z', color: '#FBCFE8' };

export const SMILE = { path: 'M88 122q6 8 12 0q6 8 12 0', color: DARK_PURPLE, strokeWidth: 3.5 };
const SMALL_SMILE = { path: 'M93 126q6 4 12 0', color: DARK_PURPLE, strokeWidth: 3.5 };
const FROWN = { path: 'M91 131q9-9 18 0', color: DARK_PURPLE, strokeWidth: 3.5 };
const OPEN_MOUTH = { path: createEllipsePath(100, 128, 4, 5), color: DARK_PURPLE };
const TONGUE = { path: 'M91 125q9 20 18 0q-5 2-9-3q-4 5-9 3z', color: '#F472B6' };
export const SMILING_EYES = { path: 'M62 107q10-14 20 0M118 107q10-14 20 0', color: DARK_PURPLE, strokeWidth: 5 };
const CLOSED_EYES = { path: 'M62 105q10 10 20 0M118 105q10 10 20 0', color: DARK_PURPLE, strokeWidth: 5 };
const EYEBROWS = { path: 'M60 89q11-1 20-8M140 89q-11-1-20-8', color: DARK_PURPLE, strokeWidth: 4 };
const SWEAT_DROP = { path: 'M156 70q10 14 0 18q-10-4 0-18z', color: '#BAE6FD' };
const SPARKLES = [
  { path: 'M180 34l3.5 9.5 9.5 3.5-9.5 3.5-3.5 9.5-3.5-9.5-9.5-3.5 9.5-3.5z', color: GOLD },
  { path: 'M18 58l2.5 6.5 6.5 2.5-6.5 2.5-2.5 6.5-2.5-6.5-6.5-2.5 6.5-2.5z', color: GOLD },
];
const SLEEP_LETTERS = [
  { path: 'M168 52h11l-11 13h11', color: LIGHT_PURPLE, strokeWidth: 3.5 },
  { path: 'M180 22h15l-15 18h15', color: LIGHT_PURPLE, strokeWidth: 4 },
];
const MAGNIFIER = [
  { path: createEllipsePath(131, 103, 24), color: '#EDE9FE', opacity: 0.55 },
  { path: createEllipsePath(131, 103, 24), color: GOLD, strokeWidth: 6 },
  { path: 'M149 122l19 22', color: GOLD, strokeWidth: 9 },
  { path: createEllipsePath(166, 143, 11), color: LIGHT_PURPLE },
];

export const BODY = {
  path: 'M40 78C35 58 36 38 42 25q3-6 9-3c12 5 24 15 32 26q17-3 34 0c8-11 20-21 32-26q6-3 9 3c6 13 7 33 2 53c8 13 12 28 12 44c0 40-30 60-72 60s-72-20-72-60c0-16 4-31 12-44z',
  gradient: { start: { x: 70, y: 20 }, end: { x: 120, y: 185 }, colors: ['#A482F7', PURPLE] },
};

export const SHAPES_BEHIND_BODY: MascotShape[] = [SHADOW, TAIL];
export const SHAPES_ON_BODY: MascotShape[] = [INNER_EARS, BELLY, PAWS, CHEEKS, NOSE];

export const FACES: Record<MascotMood, MascotFace> = {
  idle: { features: [SMILE], openEyes: [...createEye(72, 104, 10), ...createEye(128, 104, 10)] },
  happy: { features: [SMILING_EYES, TONGUE, SMILE, ...SPARKLES], openEyes: [] },
  searching: {
    features: [SMALL_SMILE, ...MAGNIFIER],
    openEyes: [...createEye(72, 104, 9), ...createEye(131, 103, 13)],
  },
  worried: {
    features: [EYEBROWS, FROWN, SWEAT_DROP],
    openEyes: [...createEye(72, 106, 10), ...createEye(128, 106, 10)],
  },
  sleepy: { features: [CLOSED_EYES, OPEN_MOUTH, ...SLEEP_LETTERS], openEyes: [] },
};
