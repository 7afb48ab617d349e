/** How long work may keep the screen from drawing. */
const SLICE_MS = 25;

let sliceStart = 0;

/** Lets the screen draw, if it has waited long enough. */
async function letDraw() {
  if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    sliceStart = Date.now();
  }
}

const ITEMS_PER_LOOK = 100;

/** `map`, with room for the screen to draw along the way. */
export async function mapInSlices<From, To>(
  items: readonly From[],
  convert: (item: From, index: number) => To,
) {
  const results: To[] = [];
  for (let n = 0; n < items.length; n++) {
    if (n % ITEMS_PER_LOOK === 0) {
      await letDraw();
    }
    results.push(convert(items[n], n));
  }
  return results;
}
