const SUN_GEAR = ["sunglasses", "sunHat", "sunscreen"];

/** What the figure shows of an advice: `{garment, items, signs}`, the signs being the sky's. */
export function lookOf({ garment, wear, warnings, isSnowy }) {
  const items = wear.map(({ id }) => id);
  const wears = (...ids) => ids.some((id) => items.includes(id));
  const warns = (...kinds) => warnings.some(({ kind }) => kinds.includes(kind));
  const rain = wears("umbrella", "raincoat");
  const signs = {
    // Sunscreen means a dry start, so the umbrella is for later and no rain falls on the figure.
    rain: rain && !wears(...SUN_GEAR),
    snow: isSnowy,
    storm: warns("storm"),
    ice: warns("ice", "glaze"),
    wind: wears("windproof") || warns("gusts"),
    sun: wears(...SUN_GEAR) && !rain && !isSnowy && !warns("storm"),
    danger: warns("storm", "frostbite", "heat"),
  };
  return { garment, items, signs: Object.keys(signs).filter((sign) => signs[sign]) };
}
