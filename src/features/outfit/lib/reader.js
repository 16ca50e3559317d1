import { USUAL_EDGES } from "./bands";

/** All that the rules read of the outfit record, for a reader who has set nothing. */
export const USUAL_READER = {
  outings: null,
  workdays: [1, 2, 3, 4, 5],
  travel: "foot",
  rainGear: "umbrella",
  comfort: "neutral",
  learnedC: 0,
  edges: USUAL_EDGES,
  itemsOff: [],
};
