// A mouse has one pointer, so the wheel moves two synthetic fingers apart or together.
const START_RADIUS = 60;
/** gesture-handler activates a pinch only after the distance between the fingers has changed. */
const ACTIVATION_DISTANCE = 16;
const SCALE_PER_WHEEL_PIXEL = 0.002;
const RELEASE_DELAY_MS = 200;
const FINGER_SIDES = [-1, 1];

interface Pinch {
  target: HTMLElement;
  x: number;
  y: number;
  radius: number;
  releaseTimeoutId?: number;
}

let activePinch: Pinch | undefined;

function dispatchFingers(type: string, { target, x, y, radius }: Pinch): void {
  for (const side of FINGER_SIDES) {
    const position = { clientX: x + side * radius, clientY: y };
    const finger = { pointerId: 100 + side, pointerType: 'touch', bubbles: true };
    target.dispatchEvent(new PointerEvent(type, { ...position, ...finger }));
  }
}

function startPinch(parent: Element, { clientX: x, clientY: y }: WheelEvent): Pinch {
  // The browser throws when an element captures a synthetic pointer, so this one captures nothing.
  const target = Object.assign(document.createElement('span'), {
    setPointerCapture: () => {},
    releasePointerCapture: () => {},
  });
  parent.append(target);
  const pinch = { target, x, y, radius: START_RADIUS };
  dispatchFingers('pointerdown', pinch);
  dispatchFingers('pointermove', { ...pinch, radius: START_RADIUS + ACTIVATION_DISTANCE });
  dispatchFingers('pointermove', pinch);
  return pinch;
}

function endPinch(pinch: Pinch): void {
  dispatchFingers('pointerup', pinch);
  pinch.target.remove();
  activePinch = undefined;
}

function handleWheel(event: WheelEvent): void {
  const element = event.target as Element;
  if (element.closest('[data-testid="pattern-canvas"]') === null) {
    return;
  }
  event.preventDefault();
  activePinch ??= startPinch(element, event);
  activePinch.radius *= Math.exp(-event.deltaY * SCALE_PER_WHEEL_PIXEL);
  dispatchFingers('pointermove', activePinch);
  window.clearTimeout(activePinch.releaseTimeoutId);
  activePinch.releaseTimeoutId = window.setTimeout(endPinch, RELEASE_DELAY_MS, activePinch);
}

export function emulatePinchWithWheel(): void {
  window.addEventListener('wheel', handleWheel, { passive: false });
}
