const HEX_COLOR = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/;

/** Returns `text` in the form `#RRGGBB`, or undefined unless it has 3 or 6 hexadecimal digits. */
export function normalizeHexColor(text: string): string | undefined {
  const digits = HEX_COLOR.exec(text.normalize('NFKC').replace(/\s/g, '').toUpperCase())?.[1];
  if (digits === undefined) {
    return undefined;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
