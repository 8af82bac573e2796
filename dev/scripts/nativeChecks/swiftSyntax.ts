import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift: swiftLanguage });

function findErrorNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting one of zero width.
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

/** Returns the 1-based line numbers of syntax errors. Names and types are not checked. */
export function findSwiftErrorLines(source: string): number[] {
  return findErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}
