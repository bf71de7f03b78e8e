/** The build or the server writes the settings into the page. @type {import('./contracts').Environment} */
export const environment = {
  settings: JSON.parse(document.getElementById('settings')?.textContent ?? '{}'),
  pagePath: location.pathname,
};
