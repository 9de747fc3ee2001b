import type { Point } from '@bank/contract/locations';

const FRAMED = 3;
const PADDING = 1.5;
const LEAST_SPAN_DEGREES = 0.02;

/** The middle and span of some degrees, with room around them. */
function frame(degrees: number[], widest: number) {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return {
    middle: (least + most) / 2,
    span: Math.min(widest, Math.max(LEAST_SPAN_DEGREES, (most - least) * PADDING)),
  };
}

/** The part of the map that holds the origin and the first few places. */
export function regionAround(origin: Point, nearest: Point[]) {
  const points = [origin, ...nearest.slice(0, FRAMED)];
  const lat = frame(
    points.map((point) => point.lat),
    60,
  );
  const lng = frame(
    points.map((point) => point.lng),
    120,
  );
  return { latitude: lat.middle, longitude: lng.middle, latitudeDelta: lat.span, longitudeDelta: lng.span };
}
