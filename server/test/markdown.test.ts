import { expect, test } from 'vitest';
import { createExcerpt } from '../src/lib/markdown.ts';

test.each([
  ['removes formatting', 'A **bold** [link](https://example.com), `code`', 'A bold link, code'],
  ['joins paragraphs and list items', 'One\nline.\n\n- Two\n- Three', 'One line. Two Three'],
  ['skips headings, images and code', '# Title\n\n![Alt](/images/1)\n\n    x\n\nText', 'Text'],
  ['keeps HTML as text', '<script>alert(1)</script>', '<script>alert(1)</script>'],
  ['cuts between code points', '🔧'.repeat(281), `${'🔧'.repeat(280)}…`],
])('createExcerpt %s', (_title, bodyMd, expectedExcerpt) => {
  expect(createExcerpt(bodyMd)).toBe(expectedExcerpt);
});
