// Splits text at the labels of a shared message, in the forms that chat and mail apps deliver.

export interface Field {
  /** In lower case. */
  label: string;
  start: number;
  valueStart: number;
  /** The text from the label to the next label. */
  value: string;
  /** The index at which the label's line starts. */
  lineStart: number;
}

/** Asterisks are the bold markup of chat apps. */
const LABEL = /(trick|siteswap|hands|custom)\*{0,2}\s?[:：]\*{0,2}/gi;
const ESCAPED_LINE_BREAK = /(?:\\r)?\\n/;
/** What can precede a label that starts a line: quoting, bold markup and direction marks. */
const LINE_PREFIX = /^[\s>*\u200b-\u200f]*$/;
const QUOTE_PREFIX = /^[\s>]+/;

export function listFields(text: string): Field[] {
  const matches = Array.from(text.matchAll(LABEL));
  let lineStart = 0;
  return matches.map((match, matchIndex) => {
    const [labelText, label] = match;
    const start = match.index;
    const previousStart = matches[matchIndex - 1]?.index ?? 0;
    const lineBreakOffset = text.slice(previousStart, start).lastIndexOf('\n');
    if (lineBreakOffset >= 0) {
      lineStart = previousStart + lineBreakOffset + 1;
    }
    const valueStart = start + labelText.length;
    const value = text.slice(valueStart, matches[matchIndex + 1]?.index);
    return { label: label.toLowerCase(), start, valueStart, value, lineStart };
  });
}

export function getLinePrefix(text: string, { lineStart, start }: Field): string {
  return text.slice(lineStart, start);
}

export function isAtLineStart(text: string, field: Field): boolean {
  return LINE_PREFIX.test(getLinePrefix(text, field));
}

/** Returns the unquoted lines of `value` up to the first blank one. Mail apps wrap long lines. */
export function listValueLines(value: string): string[] {
  const lines = value
    .split('\n')
    .map((line, index) => (index === 0 ? line : line.replace(QUOTE_PREFIX, '')).trim());
  const blankIndex = lines.findIndex((line, index) => index > 0 && /^\**$/.test(line));
  return blankIndex < 0 ? lines : lines.slice(0, blankIndex);
}

export function listFieldLines({ value }: Field): string[] {
  return listValueLines(value.split(ESCAPED_LINE_BREAK).join('\n').trimStart());
}
