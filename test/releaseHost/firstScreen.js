import { viewsUnder } from "./renderer.js";

/** Whether `roots` hold the advice, the figure, a headline, and the tab bar with its icons. */
export function isWholeBriefing(roots) {
  const views = viewsUnder(roots);
  const find = (id) => views.filter(({ props }) => props.testID === id);
  const isDrawn = (id) => viewsUnder(find(id)).some(({ type }) => type === "RNSVGPath");
  return (
    ["briefing-outfit", "headline"].every((id) => find(id).length > 0) &&
    ["figure", "tab-settings"].every(isDrawn)
  );
}
