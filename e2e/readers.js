export const BERLIN = {
  name: "Berlin",
  names: { en: "Berlin", ru: "Берлин" },
  lat: 52.52,
  lon: 13.41,
};

export const BACKEND_ROUTES = /\/(config|weather|places|quotes|feed)(\?|$)/;

/** What a device holds after setup. `records` adds other records by name; `raw`, any text by key. */
export function savedState({ settings, records, raw } = {}) {
  const onboarded = {
    onboarded: true,
    notifyEnabled: false,
    locationMode: "manual",
    manualPlace: BERLIN,
  };
  const entries = Object.entries({ settings: { ...onboarded, ...settings }, ...records });
  return {
    ...Object.fromEntries(
      entries.map(([name, state]) => [`record:${name}`, JSON.stringify({ version: 1, state })]),
    ),
    ...raw,
  };
}

/** A phone-sized browser profile that holds `storage` for the app at `url`. */
export const newDevice = (browser, url, storage, options) =>
  browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    storageState: {
      cookies: [],
      origins: [
        {
          origin: url,
          localStorage: Object.entries(storage).map(([name, value]) => ({ name, value })),
        },
      ],
    },
    ...options,
  });
