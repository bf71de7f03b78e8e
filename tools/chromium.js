import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Chromium from the CHROMIUM setting or the PATH; undefined leaves it to Playwright's own copy. */
export const findChromium = () =>
  process.env.CHROMIUM ||
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => ['chromium', 'chromium-browser'].map(name => join(folder, name)))
    .find(existsSync);

/** Browsers express the text size as a default font size, 16 px being 100%. @param {number} [textScale] */
export const launchOptions = (textScale = 1) => ({
  executablePath: findChromium(),
  args: [`--blink-settings=defaultFontSize=${16 * textScale}`, '--enable-unsafe-swiftshader'],
});
