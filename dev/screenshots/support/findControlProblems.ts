/**
 * Runs in the page. Returns a description of each displayed control that lacks a role or a label,
 * or whose touch target is smaller than 44 by 44 points.
 */
export function findControlProblems(): string[] {
  const MIN_TARGET_SIZE = 44;
  const controls = document.querySelectorAll<HTMLElement>(
    '[tabindex="0"]:not([role=none], [role=presentation]), [role=slider], button, input, textarea',
  );

  return [...controls].flatMap(control => {
    // The offset size ignores the transforms of presses and entrances.
    const { offsetWidth: width, offsetHeight: height } = control;
    if (width === 0 || height === 0 || control.closest('[aria-hidden=true], dialog')) {
      return [];
    }
    const label = control.ariaLabel ?? control.innerText.trim();
    const problems = [];
    if (!control.role && control.tagName === 'DIV') {
      problems.push('has no role');
    }
    if (label === '') {
      problems.push('has no label');
    }
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      problems.push(`measures ${width} x ${height}`);
    }
    return problems.map(problem => `"${label.slice(0, 40)}" ${problem}`);
  });
}
