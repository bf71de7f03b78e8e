import { expect, GREY, HOUR, milan, RED, test } from './support/app.js';

/** Strong gusts during the hours that start in [from, to). */
const gale =
  (from, to) =>
  ({ time }) =>
    time > from && time <= to ? { wind_gusts_10m: 65 } : {};

test('the commute: a RISKY ride home shows on the first screen', async ({ app }) => {
  await app.start({ weather: gale(milan('18:00'), milan('19:00')) });
  await app.setRideHome('18:00');
  await app.restart();
  await app.expectVerdict('GO');
  await expect(app.id('next-window')).toContainText('Good until 18:00');
  await expect(app.id('ride-home')).toContainText('Ride home 18:00: RISKY Gusts 65 km/h');
  await expect(app.id('ride-home')).toBeInViewport({ ratio: 1 });
  await expect(app.id('ride-home')).toHaveCSS('background-color', RED);

  app.cutNetwork();
  await app.skip(4 * HOUR);
  await expect(app.id('ride-home')).toHaveCSS('background-color', GREY);
  await expect(app.id('next-window')).toContainText('stale');
  await expect(app.id('outlook-hour').first()).toHaveAccessibleName(/not current/);
});

test('the next window and the ride home cross midnight', async ({ app }) => {
  const weather = ({ time }) =>
    time > milan('23:00') && time <= milan('23:00') + 3 * HOUR ? {} : { wind_gusts_10m: 65 };
  await app.start({ at: milan('21:30'), weather });
  await expect(app.id('next-window')).toContainText('Next GO: 23:00 to tomorrow 02:00');
  await app.setRideHome('00:00');
  await expect(app.id('ride-home')).toContainText('Ride home tomorrow 00:00: GO');
  await expect(app.id('outlook-hour')).toHaveCount(48);
  await app.id('outlook-hour').nth(5).click();
  await expect(app.id('hour-detail')).toContainText(/Tomorrow 02:00.*RISKY/);
});

test('all three follow a clock change', async ({ app }) => {
  // Milan's clocks go back at 01:00Z, so 18:00 there is 17:00Z.
  const evening = Date.parse('2026-10-25T17:00Z');
  await app.start({ at: Date.parse('2026-10-24T20:10Z'), weather: gale(0, evening) });
  await expect(app.id('next-window')).toContainText('Next GO: from tomorrow 18:00');
  await app.setRideHome('18:00');
  await expect(app.id('ride-home')).toContainText('tomorrow 18:00: GO');
  await app.analyse(null, 'Como');
  await expect(app.id('best-departure')).toContainText('leave tomorrow 18:00');
});

test('hours beyond the forecast are no data', async ({ app }) => {
  await app.start();
  await app.expectVerdict('GO');
  app.cutNetwork();
  await app.skip(68 * HOUR);
  await expect(app.id('next-window')).toContainText('Good until 07:00, then no data');
  await expect(app.id('hour-row').last()).toContainText('No data');
  await expect(app.id('outlook-hour').last()).toHaveAccessibleName(/No data/);
});

test('the best departure is one tap away, and timing costs no request', async ({ app }) => {
  await app.start({ weather: gale(0, milan('11:00')) });
  await app.analyse('Milan', 'Bormio');
  await app.expectVerdict('RISKY', 'route-decision');
  const requests = app.forecastRequests().length;
  await expect(app.id('departure-hour')).toHaveCount(48);
  await expect(app.id('best-departure')).toContainText('leave 11:00');
  await app.id('best-departure').click();
  await app.expectVerdict('GO', 'route-decision');
  await expect(app.id('best-departure')).toHaveCount(0);
  await expect(app.id('leaving')).toHaveText('Leave 11:00, arrive 13:24');
  await app.button('Faster').click();
  await expect(app.id('leaving')).toHaveText('Leave 11:00, arrive 13:04');
  await app.id('departure-hour').nth(2).click();
  await app.expectVerdict('RISKY', 'route-decision');
  expect(app.forecastRequests()).toHaveLength(requests);
});

test("the day's verdict names the worse direction", async ({ app, page }) => {
  await app.start({ weather: gale(milan('18:00'), milan('19:00')) });
  await app.analyse('Milan', 'Como');
  await app.expectVerdict('GO', 'route-decision');
  await page.getByRole('switch', { name: 'Ride back too' }).click();
  await expect(app.id('route-decision')).toContainText('Way out only');
  await app.id('back-hour').filter({ hasText: 'Wed 18:00' }).click();
  await expect(app.id('route-decision')).toContainText(
    'RISKY Gusts 65 km/h For the day: the way back is worse',
  );
  await expect(app.id('route-point').first()).toContainText('Como');
  await app.id('departure-hour').filter({ hasText: 'Wed 20:00' }).click();
  await expect(app.text(/arrive after the ride back starts/)).toBeVisible();
  await expect(app.id('route-decision')).toContainText('Way out only');
});
