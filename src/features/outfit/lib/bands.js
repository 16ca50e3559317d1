/** In °C of feels-like: the edges between the six garments, coldest first. */
export const USUAL_EDGES = [-10, 0, 10, 18, 25];

/** Someone who runs cold needs each garment at a higher temperature. */
export const COMFORT_SHIFT_C = { runsCold: 3, neutral: 0, runsWarm: -3 };
export const MOST_SHIFT_C = 6;

const NARROWEST_BAND_C = 2;
const FARTHEST_EDGE_C = 10;

export const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/** How far this reader's thresholds stand above the usual ones. */
export const shiftOf = ({ comfort, learnedC }) =>
  clamp(COMFORT_SHIFT_C[comfort] + learnedC, -MOST_SHIFT_C, MOST_SHIFT_C);

export const edgesOf = (record) => record.edges.map((edge) => edge + shiftOf(record));

/** Whether every band keeps some width, and every edge stays near its usual place. */
export const areSoundEdges = (edges) =>
  edges.length === USUAL_EDGES.length &&
  edges.every(
    (edge, index) =>
      Math.abs(edge - USUAL_EDGES[index]) <= FARTHEST_EDGE_C &&
      (index === 0 || edge - edges[index - 1] >= NARROWEST_BAND_C),
  );

/** `edges` with one of them moved, or null where it can go no further. */
export function movedEdge(edges, index, stepC) {
  const moved = edges.map((edge, each) => (each === index ? edge + stepC : edge));
  return areSoundEdges(moved) ? moved : null;
}

/**
 * The band of a feels-like, as `{rank, from, to}`; rank 0 is the coldest. A band includes its lower
 * edge, but the last edge is still t-shirt.
 */
export function bandAt(feelsLikeC, edges) {
  const last = edges.length - 1;
  const rank = edges.filter((edge, index) =>
    index === last ? feelsLikeC > edge : feelsLikeC >= edge,
  ).length;
  return { rank, from: edges[rank - 1] ?? -Infinity, to: edges[rank] ?? Infinity };
}
