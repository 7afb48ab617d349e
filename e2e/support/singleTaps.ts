import type { Page } from '@playwright/test';
import { DOUBLE_TAP } from '../../src/components/ui/doubleTap';

function noteLifts() {
  addEventListener('pointerup', event => (window.lastLift = event), true);
}

function outwaitLastLift(control, { window: span, reach }) {
  const { x, y, timeStamp } = window.lastLift ?? {};
  const { left, top, right, bottom } = control.getBoundingClientRect();
  const near =
    x > left - reach &&
    x < right + reach &&
    y > top - reach &&
    y < bottom + reach;
  const rest = near ? timeStamp + span + 20 - performance.now() : 0;
  return rest > 0 && new Promise(done => setTimeout(done, rest));
}

let patched = false;

/**
 * Playwright taps faster than anyone can read, so the app would take two taps on one
 * spot for a double tap. This makes a locator's `tap` and `click` pause there, as a
 * person does. Real double taps are made with touch.ts.
 */
export async function keepTapsSingle(page: Page) {
  await page.context().addInitScript(noteLifts);
  const locators = Object.getPrototypeOf(page.locator('body'));
  for (const action of patched ? [] : ['tap', 'click']) {
    const atOnce = locators[action];
    locators[action] = async function (options) {
      // The control may be replaced meanwhile, which the action itself then waits out.
      await this.scrollIntoViewIfNeeded({ timeout: options?.timeout }).catch(
        () => {},
      );
      await this.evaluate(outwaitLastLift, DOUBLE_TAP);
      return atOnce.call(this, options);
    };
  }
  patched = true;
}
