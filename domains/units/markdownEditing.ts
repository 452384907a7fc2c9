export interface TextSelection {
  start: number;
  end: number;
}

export interface EditedText {
  text: string;
  selection: TextSelection;
}

export type MarkdownFormat = 'heading' | 'bold' | 'italic' | 'bulletList' | 'numberedList';

const LINE_PREFIX_PATTERN = /^(#{1,6}|[-*]|\d+\.) /;

function toggleMarker({ text, selection }: EditedText, marker: string): EditedText {
  // Markdown ignores a marker that has white space on its inner side.
  const selectedText = text.slice(selection.start, selection.end);
  const start = selection.end - selectedText.trimStart().length;
  const end = start + selectedText.trim().length;
  const [before, inner, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const isMarked = before.endsWith(marker) && after.startsWith(marker);
  const shift = isMarked ? -marker.length : marker.length;
  return {
    text: isMarked
      ? before.slice(0, -marker.length) + inner + after.slice(marker.length)
      : before + marker + inner + marker + after,
    selection: { start: start + shift, end: end + shift },
  };
}

function togglePrefix(
  { text, selection }: EditedText,
  getPrefix: (lineIndex: number) => string,
): EditedText {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const isPrefixed = lines.every((line, index) => line.startsWith(getPrefix(index)));
  const block = lines
    .map(
      (line, index) => (isPrefixed ? '' : getPrefix(index)) + line.replace(LINE_PREFIX_PATTERN, ''),
    )
    .join('\n');
  const cursor = start + block.length;
  return {
    text: text.slice(0, start) + block + text.slice(end),
    selection: { start: cursor, end: cursor },
  };
}

/** Applies the format to the selection, or removes it when it is already there. */
export function toggleFormat(current: EditedText, format: MarkdownFormat): EditedText {
  switch (format) {
    case 'bold':
      return toggleMarker(current, '**');
    case 'italic':
      return toggleMarker(current, '_');
    case 'heading':
      return togglePrefix(current, () => '## ');
    case 'bulletList':
      return togglePrefix(current, () => '- ');
    case 'numberedList':
      return togglePrefix(current, (lineIndex) => `${lineIndex + 1}. `);
  }
}
