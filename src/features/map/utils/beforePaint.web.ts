/** A browser reports each finger on its own, and then runs this in the same frame. */
export function beforePaint(work: () => void) {
  requestAnimationFrame(work);
}
