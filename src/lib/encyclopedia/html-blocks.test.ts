import { splitIntoBlocks } from '@/src/lib/encyclopedia/html-blocks';

test.each([
  ['consecutive blocks', ['<h3>A</h3>', '<p class="note">B</p>', '<pre>C\n</pre>']],
  ['nested blocks', ['<ul><li>A<ul><li>B</li></ul></li></ul>', '<p>C</p>']],
  ['text outside a block', ['<p>A</p>', 'B <b>C</b>']],
  ['unbalanced tags', ['A</p>', '<p>B']],
  ['empty HTML', []],
])('%s: each top-level block is one item', (_description, blocks) => {
  expect(splitIntoBlocks(blocks.join(''))).toEqual(blocks);
});
