// Not Intl.NumberFormat: on Hermes it follows each system's own data, and it is slow to start.
const MARKS = { en: { group: ",", point: "." }, ru: { group: "\u00a0", point: "," } };

function fixed(value, language, digits) {
  const [whole, fraction] = Math.abs(value).toFixed(digits).split(".");
  const { group, point } = MARKS[language];
  const text = whole.replace(/\B(?=(\d{3})+$)/g, group) + (fraction ? point + fraction : "");
  // What rounds to nothing has no sign.
  return value < 0 && /[1-9]/.test(text) ? `−${text}` : text;
}

/** Up to `digits` decimals, without a trailing ".0". */
export const formatNumber = (value, language, digits = 0) =>
  fixed(value, language, Number.isInteger(Number(value.toFixed(digits))) ? 0 : digits);

/** 1, −1 or 0, as the change reads once rounded. */
export const directionOf = (percent) => Math.sign(Number(percent.toFixed(1))) + 0;

export const formatPercentChange = (percent, language) =>
  `${directionOf(percent) > 0 ? "+" : ""}${fixed(percent, language, 1)}%`;

export function formatPrice(usd, language) {
  // Whole dollars for the dear, cents for most, four significant digits below a dollar.
  const digits = usd >= 10_000 ? 0 : usd >= 1 ? 2 : Math.min(3 - Math.floor(Math.log10(usd)), 20);
  const amount = fixed(usd, language, digits).replace(/([.,]\d{2,}?)0+$/, (all, kept) =>
    usd < 1 ? kept : all,
  );
  return language === "ru" ? `${amount}\u00a0$` : `$${amount}`;
}
