import {
  BODY,
  FACES,
  MASCOT_VIEWBOX_SIZE,
  SHAPES_BEHIND_BODY,
  SHAPES_ON_BODY,
  type MascotMood,
  type MascotShape,
} from './mascotShapes';

export function serializeShape({ path, color, strokeWidth, opacity = 1 }: MascotShape): string {
  const paint = strokeWidth
    ? `fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"`
    : `fill="${color}"`;
  return `<path d="${path}" ${paint} opacity="${opacity}"/>`;
}

export function createMascotSvg(mood: MascotMood): string {
  const { start, end, colors } = BODY.gradient;
  const { features, openEyes } = FACES[mood];

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MASCOT_VIEWBOX_SIZE} ${MASCOT_VIEWBOX_SIZE}"><defs>`,
    `<linearGradient id="body" gradientUnits="userSpaceOnUse" x1="${start.x}" y1="${start.y}" x2="${end.x}" y2="${end.y}">`,
    ...colors.map((color, index) => `<stop offset="${index}" stop-color="${color}"/>`),
    '</linearGradient></defs>',
    ...SHAPES_BEHIND_BODY.map(serializeShape),
    serializeShape({ path: BODY.path, color: 'url(#body)' }),
    ...[...SHAPES_ON_BODY, ...features, ...openEyes].map(serializeShape),
    '</svg>',
  ].join('');
}
