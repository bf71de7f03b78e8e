/** Redraws the README's pictures from the built app, on sample weather. */
import { startRig } from './bench/rig.js';
import { placeNamed, rider } from './bench/riders.js';

const MORNING = Date.parse('2026-06-10T07:20+02:00');

const rig = await startRig();
Object.assign(rig.standIn.scenario, { now: () => MORNING, delayMs: () => 0 });
const [start, stop, destination] = ['Milan', 'Stelvio Pass', 'Munich'].map(placeNamed);
const phone = await rig.newPhone({
  ...rider(0),
  'setting/place': start,
  'setting/rideHomeHour': 14,
  'route/a': { id: 'a', name: 'Over the Alps', start, stops: [stop], destination, createdAt: '' },
});
await phone.clock.setFixedTime(MORNING);
const { page } = await rig.launch(phone, 1);

/** @param {string} name */
async function take(name) {
  await page.waitForTimeout(1000);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

await take('now');
await page.getByTestId('tab-route').click();
await page.getByRole('button', { name: /^Over the Alps/ }).click();
await take('route');
await page.emulateMedia({ colorScheme: 'dark' });
await page.getByTestId('tab-now').click();
await page.getByTestId('outlook-hour').first().scrollIntoViewIfNeeded();
await take('hours');
await rig.close();
