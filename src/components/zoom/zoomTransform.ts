const MAX_SCALE = 8;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's centre from the frame's centre. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Scales by `factor`. The part of the photo at `focus`, measured from the frame's top left, does not move. */
export function scaleTransform(transform: ZoomTransform, factor: number, focus: Point, frame: Size): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return { scale, x: focusX - (focusX - transform.x) * ratio, y: focusY - (focusY - transform.y) * ratio };
}

/** Limits the offset, so that a photo that fits the frame at scale 1 cannot be dragged out of it. */
export function clampTransform({ scale, x, y }: ZoomTransform, frame: Size, aspectRatio: number): ZoomTransform {
  'worklet';
  const width = Math.min(frame.width, frame.height * aspectRatio) * scale;
  const maxX = Math.max(0, width - frame.width) / 2;
  const maxY = Math.max(0, width / aspectRatio - frame.height) / 2;
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}
