import fc from "fast-check";

import {
  beginTracking,
  updateTracking,
  type WheelPoint,
} from "../../src/core/tempo/wheelTracking";

function getRingPoint(degrees: number): WheelPoint {
  const radians = (degrees * Math.PI) / 180;
  return { x: 0.9 * Math.cos(radians), y: 0.9 * Math.sin(radians) };
}

function getStepCounts([start, ...points]: WheelPoint[]): number[] {
  let tracking = beginTracking(start);
  return points.map((point) => {
    tracking = updateTracking(tracking, point, 9);
    return tracking.stepCount;
  });
}

test("every 9° is one step, from any angle, at any speed and in either direction", () => {
  const notchMoves = fc.array(fc.integer({ min: -12, max: 12 }), {
    minLength: 1,
    maxLength: 60,
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      notchMoves,
      (startDegrees, moves) => {
        let notchCount = 0;
        const expectedCounts = moves.map((move) => (notchCount += move));
        const points = [0, ...expectedCounts].map((count) =>
          getRingPoint(startDegrees + 9 * count),
        );
        expect(getStepCounts(points)).toEqual(expectedCounts);
      },
    ),
  );
});

test("a finger that trembles by 1° at any angle never steps back", () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 45, noNaN: true }), (degrees) => {
      const points = [
        0,
        degrees + 1,
        degrees - 1,
        degrees + 1,
        degrees - 1,
      ].map(getRingPoint);
      expect(new Set(getStepCounts(points)).size).toBe(1);
    }),
    { examples: [[4.5], [6.3], [9]] },
  );
});

test.each([
  ["slowly", [-0.9, -0.5, -0.1, 0.1, 0.5, 0.9]],
  ["between two samples", [-0.9, 0.9]],
])("crossing the centre %s makes no step", (_name, xs) => {
  expect(getStepCounts(xs.map((x) => ({ x, y: 0.01 }))).at(-1)).toBe(0);
});
