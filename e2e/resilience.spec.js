import { expect, test } from './support/app.js';

test('a failed save is reported, and made good by trying again', async ({ app, page }) => {
  await app.start();
  await page.evaluate(() => {
    window.setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.addReminder('Commute');
  await expect(app.text(/Couldn't save your changes/)).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = window.setItem;
  });
  await app.button('Try again').click();
  await expect(app.text(/Couldn't save/)).toHaveCount(0);
  await app.restart();
  await app.tab('reminders');
  await expect(app.id('reminder-row')).toContainText('Commute');
});

test('a render error shows a way back', async ({ app, page }) => {
  await app.start();
  await app.expectVerdict('GO');
  await app
    .id('hour-row')
    .first()
    .evaluate(row => {
      window.flatMap = Array.prototype.flatMap;
      Object.assign(Array.prototype, { flatMap: null });
      row.click();
    });
  await expect(app.text('Something went wrong')).toBeVisible();
  await page.evaluate(() => {
    Object.assign(Array.prototype, { flatMap: window.flatMap });
  });
  await app.button('Start again').click();
  await app.expectVerdict('GO');
});

test('two open pages do not overwrite what the other saved', async ({ app, context }) => {
  await app.start();
  const other = await context.newPage();
  await other.goto(app.origin);
  for (const id of ['tab-reminders', 'add-reminder', 'save-reminder']) {
    await other.getByTestId(id).click();
  }
  await expect(other.getByTestId('reminder-row')).toHaveCount(1);
  await other.close();
  await app.addReminder('Second');
  await expect(app.id('reminder-row')).toContainText('Second');
  await app.restart();
  await app.tab('reminders');
  await expect(app.id('reminder-row')).toHaveCount(2);
});
