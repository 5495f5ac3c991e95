const DRAG_THRESHOLD = 6;

/** A phone cancels a press that becomes a drag, whereas a browser ends a mouse drag with a click. */
function suppressClickAfterDrag() {
  let pointerDownEvent = null;

  function handleClick(event) {
    // A click from the keyboard has a `detail` of 0.
    if (pointerDownEvent === null || event.detail === 0) return;
    const distance = Math.hypot(event.pageX - pointerDownEvent.pageX, event.pageY - pointerDownEvent.pageY);
    if (distance > DRAG_THRESHOLD) event.stopPropagation();
  }

  window.addEventListener('pointerdown', (event) => (pointerDownEvent = event), { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}

/** On a phone the list's drag gesture wins over scrolling, whereas a browser scrolls on any touch. */
function suppressScrollOnDragHandles() {
  const style = document.createElement('style');
  style.textContent = '[data-testid="drag-handle"] { touch-action: none; }';
  document.head.append(style);
}

export function emulatePhoneGestures() {
  suppressClickAfterDrag();
  suppressScrollOnDragHandles();
}
