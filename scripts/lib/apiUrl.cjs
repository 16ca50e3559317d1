/** A release build has no computer to fall back on, and its readers' places must not travel openly. */
exports.requireApiUrl = (address = process.env.API_URL) => {
  if (URL.canParse(address) && /^https:\/\/[^?#]+$/i.test(address)) return;
  throw new Error(
    `A phone build needs API_URL, the backend's https address, such as https://briefing.example. It is ${address ? `"${address}"` : "not set"}.`,
  );
};
