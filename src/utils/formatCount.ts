/** Formats `count` with a regular English noun: "1 trick", "3 tricks". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
