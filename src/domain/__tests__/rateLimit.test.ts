import fc from 'fast-check';
import { holds } from '../../../test-support/properties';
import { secondsUntilNextSend, sendsInWindow } from '../rateLimit';

const HOUR = 3_600_000;

test('a send is blocked exactly when 20 went in the hour before it, until the first of them expires', () => {
  holds(
    fc.property(
      fc.array(fc.nat(200_000), { minLength: 40, maxLength: 120 }),
      gaps => {
        const everSent = [];
        let stored = [];
        let now = 0;
        for (const gap of gaps) {
          now += gap;
          const lastHour = everSent.filter(sentAt => now - sentAt < HOUR);
          const wait = secondsUntilNextSend(stored, now);
          expect(wait).toBe(
            lastHour.length < 20
              ? 0
              : Math.ceil((lastHour[0] + HOUR - now) / 1000),
          );
          if (wait === 0) {
            everSent.push(now);
            stored = [...sendsInWindow(stored, now), now];
          }
        }
      },
    ),
    50,
  );
});

test('sends in the future block for an hour, no more', () => {
  expect(secondsUntilNextSend(Array(20).fill(100 * HOUR), HOUR)).toBe(3600);
});
