import MarkdownIt from 'markdown-it';

const MAX_EXCERPT_LENGTH = 280;

/** The app's renderer uses the same library, so both find the same blocks. HTML stays text. */
const parser = new MarkdownIt();

type Token = ReturnType<typeof parser.parse>[number];

function getPlainText(token: Token): string {
  if (token.type === 'inline') return (token.children ?? []).map(getPlainText).join('');
  if (token.type === 'softbreak' || token.type === 'hardbreak') return ' ';
  return token.type === 'text' || token.type === 'code_inline' ? token.content : '';
}

/** Returns the plain-text start of the paragraphs in `bodyMd`, without headings, tables or code. */
export function createExcerpt(bodyMd: string): string {
  const text = parser
    .parse(bodyMd, {})
    .filter((_token, index, tokens) => tokens[index - 1]?.type === 'paragraph_open')
    .map(getPlainText)
    .join(' ');
  const codePoints = [...text.replace(/\s+/g, ' ').trim()];
  if (codePoints.length <= MAX_EXCERPT_LENGTH) return codePoints.join('');
  return `${codePoints.slice(0, MAX_EXCERPT_LENGTH).join('').trimEnd()}…`;
}

/** Counts the cells of all tables in `bodyMd`, including those that pad a short row. */
export function countTableCells(bodyMd: string): number {
  return parser.parse(bodyMd, {}).filter(({ type }) => type === 'th_open' || type === 'td_open')
    .length;
}
