import { clampTransform, IDENTITY_TRANSFORM, scaleTransform } from '../zoom/zoomTransform';

const FRAME = { width: 300, height: 200 };

describe('scaleTransform', () => {
  it('keeps the focused corner in position', () => {
    expect(scaleTransform(IDENTITY_TRANSFORM, 2, { x: 0, y: 0 }, FRAME)).toEqual({ scale: 2, x: 150, y: 100 });
  });

  it.each([
    [0.1, 1],
    [100, 8],
  ])('limits the factor %d to the scale %d', (factor, expectedScale) => {
    expect(scaleTransform(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }, FRAME).scale).toBe(expectedScale);
  });
});

describe('clampTransform', () => {
  it('stops a drag at the edge of the photo', () => {
    expect(clampTransform({ scale: 2, x: 999, y: -999 }, FRAME, 1.5)).toEqual({ scale: 2, x: 150, y: -100 });
  });

  it('centres a portrait photo that is still narrower than the frame', () => {
    expect(clampTransform({ scale: 2, x: 40, y: 40 }, FRAME, 0.5)).toEqual({ scale: 2, x: 0, y: 40 });
  });
});
