import { setTimeout as delay } from 'node:timers/promises';
import type { Page } from '@playwright/test';

export interface Spot {
  x: number;
  y: number;
}

const between = (from: Spot, to: Spot, share: number): Spot => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Two fingers, this far apart, on either side of a spot. */
export const astride = ({ x, y }: Spot, span: number): Spot[] => [
  { x: x - span / 2, y },
  { x: x + span / 2, y },
];

/** Real touch events, through the DevTools protocol. Playwright itself can only tap. */
export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  let held: Spot[] = [];

  const send = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    spots: Spot[],
    firstId = 0,
  ) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spots.map((spot, index) => ({
        ...spot,
        id: firstId + index,
      })),
    });

  const fingers = {
    async down(...spots: Spot[]) {
      held = spots;
      await send('touchStart', spots);
    },
    /** One step to a frame. */
    async move(to: Spot[], steps = 10) {
      const from = held;
      for (let step = 1; step <= steps; step++) {
        held = from.map((spot, index) =>
          between(spot, to[index], step / steps),
        );
        await send('touchMove', held);
      }
    },
    /** Moves by the clock, as a finger does, however few frames the page manages. */
    async sweep(to: Spot[], milliseconds: number) {
      const [from, start] = [held, Date.now()];
      for (let share = 0; share < 1;) {
        share = Math.min(1, (Date.now() - start) / milliseconds);
        await fingers.move(
          from.map((spot, index) => between(spot, to[index], share)),
          1,
        );
      }
    },
    async liftLast() {
      await send('touchEnd', held.slice(-1), held.length - 1);
      held = held.slice(0, -1);
    },
    async up() {
      held = [];
      await send('touchEnd', []);
    },
    /** Rests before it lifts, so that no fling follows. */
    async drag(from: Spot, to: Spot, steps?: number) {
      await fingers.down(from);
      await fingers.move([to], steps);
      await page.waitForTimeout(150);
      await fingers.up();
    },
    /** Lifts at speed. The moves are not awaited, so that a busy page cannot slow them. */
    async flick(from: Spot, to: Spot) {
      await fingers.down(from);
      const moves = [];
      for (let step = 1; step <= 8; step++) {
        await delay(16);
        moves.push(send('touchMove', [between(from, to, step / 8)]));
      }
      await Promise.all([...moves, fingers.up()]);
    },
    async pinch(at: Spot, fromSpan: number, toSpan: number, steps?: number) {
      await fingers.down(...astride(at, fromSpan));
      await fingers.move(astride(at, toSpan), steps);
      await fingers.up();
    },
    /** The touches carry their own times, as a phone's do, so that a busy page cannot stretch the gap. */
    async doubleTap(at: Spot, gap: number) {
      const start = Date.now() / 1000;
      const touch = (type: 'touchStart' | 'touchEnd', after: number) =>
        delay(after).then(() =>
          session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: type === 'touchStart' ? [at] : [],
            timestamp: start + after / 1000,
          }),
        );
      await Promise.all([
        touch('touchStart', 0),
        touch('touchEnd', 40),
        touch('touchStart', 40 + gap),
        touch('touchEnd', 80 + gap),
      ]);
    },
    /** All sent at once, so that a busy machine cannot stretch the gap between them. */
    async tap(at: Spot, times = 1) {
      const taps = Array.from({ length: times }, () => [
        send('touchStart', [at]),
        send('touchEnd', []),
      ]);
      await Promise.all(taps.flat());
    },
  };
  return fingers;
}
