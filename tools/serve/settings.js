/** @typedef {import('../../src/api/device/contracts').Environment['settings']} Settings */

/** The browser app never uses Mapbox, whose results may not be shown over another map. @returns {Settings} */
export const settingsFromEnvironment = () => ({
  forecastUrl: process.env.MWR_FORECAST_URL,
  searchUrl: process.env.MWR_SEARCH_URL,
  apiKey: process.env.MWR_API_KEY,
  mapStyleUrl: process.env.MWR_MAP_STYLE_URL,
});

/** Adds to the settings that the page already holds. @param {string} html @param {Settings} settings */
export const withSettings = (html, settings) =>
  html.replace(/(<script id="settings"[^>]*>)([^<]*)/, (_, tag, held) => {
    const merged = { ...JSON.parse(held), ...settings };
    return tag + JSON.stringify(merged).replace(/</g, '\\u003c');
  });
