/** All that a build of the app is made from. */
export const APP_INPUTS = [
  ...["src", "contract", "public", "index.js", "package-lock.json", "scripts/lib"],
  ...["app", "babel", "metro", "tailwind"].map((tool) => `${tool}.config.js`),
];
