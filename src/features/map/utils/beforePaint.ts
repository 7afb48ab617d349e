/** A phone reports all fingers in one event to a frame, so there is nothing to wait for. */
export function beforePaint(work: () => void) {
  'worklet';
  work();
}
