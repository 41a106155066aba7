import {
  findChange,
  insertBlock,
  insertLink,
  toggleInlineMarker,
  toggleLinePrefix,
} from '@/lib/markdownEditing';

/** Applies `format` to a text in which ‹ and › mark the selection, and marks the new selection. */
function applyFormat(markedText, format, ...args) {
  const selection = { start: markedText.indexOf('‹'), end: markedText.indexOf('›') - 1 };
  const result = format({ text: markedText.replace(/[‹›]/g, ''), selection }, ...args);
  const { start, end } = result.selection;
  return `${result.text.slice(0, start)}‹${result.text.slice(start, end)}›${result.text.slice(end)}`;
}

test.each([
  ['a ‹pump› seal', 'a **‹pump›** seal'],
  ['a ‹pump ›seal', 'a **‹pump›** seal'],
  ['a **‹pump›** seal', 'a ‹pump› seal'],
  ['‹›', '**‹›**'],
])('toggleInlineMarker turns %j into %j', (input, expected) => {
  expect(applyFormat(input, toggleInlineMarker, '**')).toBe(expected);
});

test.each([
  ['Intro\nSt‹op\nDra›in\nEnd', 'Intro\n1. Stop\n2. Drain‹›\nEnd'],
  ['‹1. Stop\n2. Drain›', 'Stop\nDrain‹›'],
  ['- St‹›op', '1. Stop‹›'],
  ['‹Stop\n›Drain', '1. Stop‹›\nDrain'],
  ['‹Stop\n\nDrain›', '1. Stop\n\n2. Drain‹›'],
  ['‹›\nEnd', '1. ‹›\nEnd'],
])('toggleLinePrefix turns %j into %j', (input, expected) => {
  expect(applyFormat(input, toggleLinePrefix, (index) => `${index + 1}. `)).toBe(expected);
});

test('insertLink selects the address', () => {
  expect(applyFormat('See ‹the guide›.', insertLink)).toBe('See [the guide](‹https://›).');
});

test.each([
  ['‹›', 'Block\n\n‹›'],
  ['One‹›\nTwo', 'One\n\nBlock\n\n‹›Two'],
])('insertBlock turns %j into %j', (input, expected) => {
  expect(applyFormat(input, insertBlock, 'Block')).toBe(expected);
});

test.each([
  ['a pump seal', 'a **pump** seal', { start: 2, end: 6, replacement: '**pump**' }],
  ['## Title', 'Title', { start: 0, end: 3, replacement: '' }],
  ['**', '****', { start: 2, end: 2, replacement: '**' }],
])('findChange from %j to %j', (oldText, newText, expected) => {
  expect(findChange(oldText, newText)).toEqual(expected);
});
