/** Holds at a box's top left corner, and moves slowly by `[dx, dy]`. */
export async function drag(page, { x, y }, [dx, dy]) {
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.waitForTimeout(300);
  for (let step = 1; step <= 20; step++) {
    await page.mouse.move(x + 20 + (dx * step) / 20, y + 20 + (dy * step) / 20);
    await page.waitForTimeout(25);
  }
  await page.waitForTimeout(300);
  await page.mouse.up();
}

/** Taps the middle of `target` as a finger does, without asking what lies there. */
export async function tapBlindly(target) {
  const { x, y, width, height } = await target.boundingBox();
  await target.page().mouse.click(x + width / 2, y + height / 2);
}

/** Two taps on one spot, 150 ms apart by the page's clock, however busy the machine is. */
export async function doubleTap(target) {
  const page = target.page();
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  for (const slip of [0, 4]) {
    await page.mouse.click(x + width / 2 + slip, y + height / 2 + slip);
    await page.clock.runFor(150);
  }
  await page.clock.resume();
}
