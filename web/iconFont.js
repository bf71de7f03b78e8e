import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import subsetFont from 'subset-font';
import { ICON_NAMES } from '../src/components/theme/iconNames.js';

const NAME = '@react-native-vector-icons/material-design-icons';
const PACKAGE = pathToFileURL(createRequire(import.meta.url).resolve(`${NAME}/package.json`));
const GLYPHS = 'glyphmaps/MaterialDesignIcons.json';

async function usedGlyphs() {
  const all = JSON.parse(await readFile(new URL(GLYPHS, PACKAGE), 'utf8'));
  return Object.fromEntries(ICON_NAMES.map(name => [name, all[name]]));
}

/**
 * Cuts the 1.3 MB icon font and its name table down to the icons in use, and puts the font in the page.
 * @returns {import('vite').Plugin}
 */
export const iconFont = () => ({
  name: 'icon-font',
  enforce: 'pre',
  // Paper asks for the package root, which would bring the whole font file along.
  resolveId(source, importer) {
    return source === NAME ? this.resolve(`${NAME}/static`, importer) : null;
  },
  load: async id => (id.endsWith(GLYPHS) ? JSON.stringify(await usedGlyphs()) : null),
  async transformIndexHtml() {
    const font = await subsetFont(
      await readFile(new URL('fonts/MaterialDesignIcons.ttf', PACKAGE)),
      String.fromCodePoint(...Object.values(await usedGlyphs())),
      { targetFormat: 'woff2' },
    );
    const source = `url(data:font/woff2;base64,${font.toString('base64')})`;
    const children = `@font-face{font-family:MaterialDesignIcons;src:${source}}`;
    return [{ tag: 'style', children, injectTo: 'head' }];
  },
});
