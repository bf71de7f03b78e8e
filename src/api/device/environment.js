/** Babel writes these values in when the bundle is made. @type {import('./contracts').Environment} */
export const environment = {
  settings: {
    forecastUrl: process.env.MWR_FORECAST_URL,
    searchUrl: process.env.MWR_SEARCH_URL,
    apiKey: process.env.MWR_API_KEY,
    mapboxToken: process.env.MWR_MAPBOX_TOKEN,
  },
  pagePath: '',
};
