import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from './support/app.js';

const CLI = 'tools/serve/cli.js';

test('--demo serves the app on loopback with labelled sample weather', async ({ app, page }) => {
  const server = spawn(process.execPath, [CLI, '--demo', '--port', '0', '--no-open']);
  try {
    const [line] = await once(server.stdout, 'data');
    await page.goto(/http:\/\/127\.0\.0\.1:\d+/.exec(line)[0]);
    await app.id('accept-disclaimer').click();
    await app.id('bike-naked').click();
    await expect(app.id('decision')).toContainText(/GO|CAUTION|RISKY/);
    await expect(app.text(/^Sample weather/)).toBeVisible();
    await app.analyse(null, 'Como');
    await expect(app.id('route-sketch')).toBeVisible();
    await expect(app.text(/^Sample weather/)).toBeVisible();
  } finally {
    server.kill();
  }
});

test('bad arguments and a busy port are explained', ({ app }) => {
  for (const [args, message] of [
    [['--port', 'eighty'], /--port takes a number/],
    [['--dmeo'], /Unknown option/],
    [['--port', new URL(app.origin).port], /is in use/],
  ]) {
    const { status, stderr } = spawnSync(process.execPath, [CLI, '--no-open', ...args], {
      encoding: 'utf8',
    });
    expect([status, stderr]).toEqual([1, expect.stringMatching(message)]);
  }
});

test('the build holds no sample weather', () => {
  const scripts = readdirSync('dist/web/assets').filter(name => name.endsWith('.js'));
  expect(scripts.length).toBeGreaterThan(2);
  expect(
    scripts.filter(name =>
      /Sample weather|Stelvio/.test(readFileSync(`dist/web/assets/${name}`, 'utf8')),
    ),
  ).toEqual([]);
});
