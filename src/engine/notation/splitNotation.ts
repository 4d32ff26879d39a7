import { parseSiteswap } from './siteswap/parseSiteswap';
import type { SyntaxNode, ThrowNode } from './siteswap/syntaxTree';
import type { ParsedPattern } from './types';

export interface NotationSpan {
  text: string;
  /** Absent for the punctuation between throws. */
  height?: number;
}

function listThrowNodes(node: SyntaxNode): ThrowNode[] {
  switch (node.kind) {
    case 'async':
      return node.throws;
    case 'pair':
      return [...node.leftThrows, ...node.rightThrows];
    case 'hand':
      return [];
    case 'passing':
      return node.jugglerSequences.flatMap(listThrowNodes);
    case 'sequence':
      return node.children.flatMap(listThrowNodes);
  }
}

/** Splits the notation of `pattern`, as written, into its throws and the text between them. */
export function splitNotation({ notation }: ParsedPattern): NotationSpan[] {
  const spans: NotationSpan[] = [];
  let index = 0;
  for (const { start, end, height } of listThrowNodes(parseSiteswap(notation).root)) {
    spans.push(
      { text: notation.slice(index, start) },
      { text: notation.slice(start, end), height },
    );
    index = end;
  }
  spans.push({ text: notation.slice(index) });
  return spans.filter(span => span.text !== '');
}
