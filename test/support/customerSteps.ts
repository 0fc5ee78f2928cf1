/** From the Booking Form to Review & Pay. */
export async function pickTime(page, day = 'Sat, 9 Jan', time = '10:00 AM') {
  await page.press(day);
  await page.press(time);
  await page.press('Review');
  await page.sees('Step 3 of 3');
}

/** Counts the taps made on a page from now on, across page loads. */
export async function countTaps(page) {
  await page.evaluate(() => {
    sessionStorage.taps = 0;
    addEventListener('pointerdown', () => sessionStorage.taps++, true);
  });
  return () => page.evaluate(() => Number(sessionStorage.taps));
}
