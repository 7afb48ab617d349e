// These run in the page.

/** Doubles each text as a phone's largest setting would. Flags, tab labels and the ring are exempt there too. */
export function doubleText() {
  const texts = [
    ...document.querySelectorAll('[dir="auto"], input, textarea'),
  ].filter(
    text =>
      !text.dataset.doubled &&
      !text.closest('[role="tab"], [dir="auto"][aria-hidden="true"]'),
  );
  const sizes = texts.map(text => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    return [parseFloat(fontSize), parseFloat(lineHeight)];
  });
  texts.forEach((text, n) => {
    text.dataset.doubled = 'yes';
    text.style.fontSize = `${sizes[n][0] * 2}px`;
    text.style.lineHeight = sizes[n][1] ? `${sizes[n][1] * 2}px` : '';
  });
}

/** Text that is cut off or spills out of its box, and controls too small for a thumb. */
export function findLayoutFaults() {
  const inUse = element =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[inert]');
  const name = element =>
    (element.ariaLabel ?? element.textContent).slice(0, 40);
  const faults = [];

  for (const control of [
    ...document.querySelectorAll(
      '[role="button"], [role="tab"], [role="switch"], [role="checkbox"], input, textarea',
    ),
  ].filter(inUse)) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 48) {
      faults.push(`Under 48: ${name(control)}`);
    }
  }

  for (const text of [
    ...document.querySelectorAll('div[dir="auto"], [role="heading"]'),
  ].filter(inUse)) {
    const box = text.getBoundingClientRect();
    const room = { across: true, down: true };
    let spills =
      text.scrollWidth > text.clientWidth + 1 ||
      // A text with a limit on its lines ends in an ellipsis.
      (text.scrollHeight > text.clientHeight + 4 &&
        getComputedStyle(text).webkitLineClamp === 'none');
    for (
      let outer = text.parentElement;
      outer && outer !== document.body;
      outer = outer.parentElement
    ) {
      const { overflowX, overflowY, display } = getComputedStyle(outer);
      const frame = outer.getBoundingClientRect();
      // What scrolls may be longer than its frame, provided that the frame has room for a line.
      room.across &&= overflowX !== 'auto';
      if (overflowY === 'auto') {
        room.down = false;
        spills ||= frame.height < 48;
      }
      if (display !== 'contents' && frame.height > 0) {
        spills ||=
          room.across &&
          (box.left < frame.left - 1 || box.right > frame.right + 1);
        spills ||=
          room.down &&
          (box.top < frame.top - 1 || box.bottom > frame.bottom + 1);
      }
    }
    if (spills) {
      faults.push(`Clipped: ${name(text)}`);
    }
  }
  return faults;
}
