/**
 * After a touch, a browser emulates mouse events and moves the focus before it
 * sends the click, which takes a quarter of a tick's time. Cancelling
 * `pointerdown` leaves only the click, and does not prevent scrolling.
 */
export function suppressEmulatedMouse(event: PointerEvent): void {
  const target = event.target as Element;
  if (event.pointerType === 'touch' && target.closest('[role=checkbox]')) {
    event.preventDefault();
  }
}
