import type { OutgoingFile } from '@/types/fileTransfer';

import type { Release } from './release';

/** Characters that start emphasis, code, links, HTML, entities, headings, tables or maths. */
const INLINE_MARKUP = /[\\`*_~[\]<>&#|$]/g;
/** A list bullet, a thematic break or a heading underline. */
const BLOCK_MARKER = /^[-+=]/;
const ORDERED_LIST_MARKER = /^(\d+)([.)])(?=\s|$)/;
const HARD_LINE_BREAK = '  \n';

function escapeLine(line: string): string {
  return line
    .trim()
    .replace(INLINE_MARKUP, '\\$&')
    .replace(BLOCK_MARKER, '\\$&')
    .replace(ORDERED_LIST_MARKER, '$1\\$2');
}

function escapeHeading(text: string): string {
  return escapeLine(text.replace(/\s+/g, ' '));
}

/** Returns Markdown that renders as `text`, with its paragraphs and line breaks. */
function escapeParagraphs(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.split('\n').map(escapeLine).join(HARD_LINE_BREAK))
    .join('\n\n');
}

function listReleaseBlocks({ version, shippedOn, whatShipped, why }: Release): string[] {
  return [
    version ? `## ${escapeHeading(version)} – ${shippedOn}` : `## ${shippedOn}`,
    escapeParagraphs(whatShipped),
    ...(why ? [`**Why it mattered:** ${escapeParagraphs(why)}`] : []),
  ];
}

/** Returns a Markdown document with one section per release, in the order of `releases`. */
export function createChangelogFile(projectName: string, releases: Release[]): OutgoingFile {
  const nameWords = projectName.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  const title = `# ${escapeHeading(projectName)} changelog`;
  return {
    name: [...nameWords, 'changelog.md'].join('-'),
    format: 'markdown',
    content: `${[title, ...releases.flatMap(listReleaseBlocks)].join('\n\n')}\n`,
  };
}
