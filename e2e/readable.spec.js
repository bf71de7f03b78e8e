import axe from 'axe-core';
import { expect, test } from './support/app.js';
import { layoutFaults } from './support/layoutFaults.js';
import { TOURS } from './support/tours.js';

/** The whole of a scrolling screen, by making the window as tall as its content. */
async function photograph(page, path) {
  const viewport = page.viewportSize();
  const hidden = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('[role=main] > *')]
        .filter(e => e.checkVisibility())
        .map(e => e.scrollHeight - e.clientHeight),
    ),
  );
  await page.setViewportSize({ ...viewport, height: viewport.height + hidden });
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}

// The narrow phone gets the longer American wording and 12-hour times.
for (const [width, height, locale] of [
  [320, 568, 'en-US'],
  [412, 915, 'de-DE'],
]) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${width} px, ${colorScheme}`, () => {
      test.use({ viewport: { width, height }, colorScheme, locale });

      for (const [tour, walk] of Object.entries(TOURS)) {
        test(`${tour} screens are readable`, async ({ app, page, context }, { project }) => {
          test.slow();
          await context.addInitScript(axe.source);
          await walk({ app, page, context }, async name => {
            expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
            // The last stop of the settings tour has high contrast switched off.
            const rules = { 'color-contrast-enhanced': { enabled: name !== 'storage-trouble' } };
            const { violations } = await page.evaluate(options => window.axe.run(options), {
              rules,
              resultTypes: ['violations'],
            });
            expect
              .soft(
                violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
                name,
              )
              .toEqual([]);
            if (process.env.SCREENSHOTS) {
              await photograph(
                page,
                `${process.env.SCREENSHOTS}/${project.name}-${width}-${colorScheme}-${name}.png`,
              );
            }
          });
        });
      }
    });
  }
}
