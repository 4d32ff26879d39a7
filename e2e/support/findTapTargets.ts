export interface TapTarget {
  label: string;
  isTextField: boolean;
  x: number;
  y: number;
}

/**
 * Runs in the page. Returns the enabled controls whose centre is in the window and uncovered.
 */
export function findTapTargets(): TapTarget[] {
  const controls = document.querySelectorAll<HTMLElement>(
    '[tabindex="0"], [role=slider], [role=img], button:enabled, input, textarea',
  );
  return [...controls].flatMap(control => {
    const { left, top, width, height } = control.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    if (width === 0 || !control.contains(document.elementFromPoint(x, y))) {
      return [];
    }
    const label = control.ariaLabel ?? control.innerText ?? '';
    return [{ label, isTextField: control.matches('input, textarea'), x, y }];
  });
}
