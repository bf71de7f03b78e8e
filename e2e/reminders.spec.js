import { expect, fakeNotifications, test } from './support/app.js';

test('blocked notifications are shown until they are allowed', async ({ app, page }) => {
  await fakeNotifications(page, 'denied');
  await app.start();
  await app.addReminder('Commute');
  await expect(app.id('reminder-row')).toContainText('Notifications blocked');
  await expect(app.text(/only while this page is open/)).toBeVisible();
  await page.evaluate(() => {
    sessionStorage.setItem('permission', 'granted');
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(app.id('reminder-row')).not.toContainText('blocked');
});

test.describe('on a 12-hour phone', () => {
  test.use({ locale: 'en-US' });

  test('a reminder is edited, swiped away and restored', async ({ app, page }) => {
    await fakeNotifications(page);
    await app.start();
    await app.addReminder('Commute');
    await app.button(/^7:00 AM/).click();
    await app.id('reminder-hour').fill(' 5');
    await app.id('reminder-minute').fill('30');
    await page.getByRole('radio', { name: 'PM' }).click();
    await page.getByRole('checkbox', { name: 'Mon' }).click();
    await app.id('back').click();
    await app.button('Keep editing').click();
    await app.id('save-reminder').click();
    await expect(app.id('reminder-row')).toContainText(
      '5:30 PM Commute Tue, Wed, Thu, Fri Next: today 5:30 PM',
    );
    await app.swipeLeft(app.id('reminder-row'));
    await expect(app.id('reminder-row')).toHaveCount(0);
    await app.button('Undo').click();
    await expect(app.id('reminder-row')).toContainText('5:30 PM');
  });
});

test('the fiftieth weekly alert is refused', async ({ app, page }) => {
  await fakeNotifications(page);
  await app.start();
  for (let i = 1; i <= 10; i++) {
    await app.addReminder(`Ride ${i}`);
  }
  await expect(app.text(/50 alerts a week, and the limit is 49/)).toBeVisible();
  await app.id('back').click();
  await app.button('Discard').click();
  await expect(app.id('reminder-row')).toHaveCount(9);
});
