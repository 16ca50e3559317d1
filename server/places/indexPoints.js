import KDBush from "kdbush";

/** A spatial index of `count` points, for geokdbush. */
export function indexPoints(count, pointAt) {
  const points = new KDBush(count, 64, Float32Array);
  for (let index = 0; index < count; index += 1) {
    const { lat, lon } = pointAt(index);
    points.add(lon, lat);
  }
  return points.finish();
}
