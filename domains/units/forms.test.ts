import { isWebUrl, linkFormSchema } from './forms';
import { toggleFormat, type MarkdownFormat } from './markdownEditing';

describe('linkFormSchema', () => {
  it.each([
    ['www.example.org/a?b=1', 'https://www.example.org/a?b=1'],
    [' http://example.org ', 'http://example.org'],
    ['example.org:8443/x', 'https://example.org:8443/x'],
  ])('accepts %j as %s', (url, expectedUrl) => {
    expect(linkFormSchema.parse({ url, title: '' })).toEqual({
      url: expectedUrl,
      title: 'example.org',
    });
  });

  it.each(['', 'two words', 'javascript:void(0)', 'file:///documents/a.pdf', 'ftp://example.org'])(
    'rejects %j',
    (url) => expect(linkFormSchema.safeParse({ url, title: '' }).success).toBe(false),
  );
});

it.each(['mailto:a@example.org', 'pauta://grades', 'intent://scan'])(
  'isWebUrl rejects %s',
  (url) => {
    expect(isWebUrl(url)).toBe(false);
  },
);

describe('toggleFormat', () => {
  it.each<[MarkdownFormat, string, number, number, string]>([
    ['bold', 'one two three', 4, 8, 'one **two** three'],
    ['bold', 'one **two**', 6, 9, 'one two'],
    ['italic', 'one ', 4, 4, 'one __'],
    ['heading', 'one\ntwo', 5, 5, 'one\n## two'],
    ['bulletList', '- one\n- two', 0, 11, 'one\ntwo'],
    ['numberedList', '- one\n- two\nthree', 3, 8, '1. one\n2. two\nthree'],
  ])('%s on %j from %d to %d gives %j', (format, text, start, end, expectedText) => {
    expect(toggleFormat({ text, selection: { start, end } }, format).text).toBe(expectedText);
  });
});
