import fc from 'fast-check';
import { fitted, panned, zoomed } from './zoom';

const stage = { picture: { width: 2640, height: 2040 }, frame: { width: 390, height: 700 } };

test('a page starts whole, and zooms to a point for each pixel', () => {
  expect(fitted(stage)).toEqual({ x: 0, y: 0, scale: 390 / 2640 });
  expect(zoomed(stage, fitted(stage), 100).scale).toBe(1);
});

test('what is between the fingers stays between them', () => {
  expect(zoomed(stage, { x: 40, y: -20, scale: 0.5 }, 2, { x: 100, y: 50 })).toEqual({
    x: -20,
    y: -90,
    scale: 1,
  });
});

test('no pinching or dragging loses the page, and zooming out finds the whole of it', () => {
  const distance = fc.integer({ min: -3000, max: 3000 });
  const moves = fc.array(
    fc.tuple(fc.double({ min: 0.1, max: 10, noNaN: true }), fc.record({ x: distance, y: distance })),
  );
  const property = fc.property(moves, (drawn) => {
    const zoom = drawn.reduce(
      (at, [factor, by]) => panned(stage, zoomed(stage, at, factor, by), by),
      fitted(stage),
    );
    expect(Math.abs(zoom.x) + 390 / 2).toBeLessThanOrEqual((2640 * zoom.scale) / 2 + 1e-6);
    const whole = zoomed(stage, zoom, 0.01);
    expect(Math.hypot(whole.x, whole.y, whole.scale - fitted(stage).scale)).toBeCloseTo(0);
  });
  fc.assert(property, { seed: 14 });
});
