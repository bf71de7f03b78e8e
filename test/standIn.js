import { config } from '../src/api/config';
import { startStandIn } from '../tools/standin/server.js';

/** Points the app at a fresh stand-in for each test of the file. */
export function withStandIn() {
  const standIn = {};
  beforeEach(async () => {
    Object.assign(standIn, await startStandIn());
    Object.assign(config, standIn.settings, {
      mapboxUrl: `${standIn.origin}/search/geocode/v6`,
      mapboxToken: '',
    });
  });
  afterEach(() => standIn.close());
  return standIn;
}
