const DRAG_THRESHOLD_PX = 6;

function findScrollingRow(element: Element | null): Element | null {
  if (
    !element ||
    (element.scrollWidth > element.clientWidth && getComputedStyle(element).overflowX === 'auto')
  ) {
    return element;
  }
  return findScrollingRow(element.parentElement);
}

/** Lets a mouse drag horizontal rows as a finger does. */
export function enableMouseScrolling(): void {
  let drag: { row: Element; startX: number; startScrollLeft: number; hasMoved: boolean } | null =
    null;
  const options = { capture: true };
  addEventListener(
    'mousedown',
    ({ target, clientX }) => {
      const row = findScrollingRow(target as Element);
      drag = row && { row, startX: clientX, startScrollLeft: row.scrollLeft, hasMoved: false };
    },
    options,
  );
  addEventListener(
    'mousemove',
    ({ buttons, clientX }) => {
      if (drag && buttons === 1) {
        drag.hasMoved ||= Math.abs(clientX - drag.startX) > DRAG_THRESHOLD_PX;
        drag.row.scrollLeft = drag.startScrollLeft + drag.startX - clientX;
      }
    },
    options,
  );
  addEventListener(
    'click',
    event => {
      if (drag?.hasMoved) {
        event.stopPropagation();
      }
      drag = null;
    },
    options,
  );
}
