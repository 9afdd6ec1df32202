export type Format = "heading" | "bold" | "italic" | "list" | "quote" | "link";

export interface TextSelection {
  start: number;
  end: number;
}

interface EditorState {
  text: string;
  selection: TextSelection;
}

const LINE_PREFIX_PATTERN = /^(#+|-|>) /;

/** Markdown ignores a marker that touches whitespace, and a double tap on a word often selects the space after it. */
function splitAtSelection({ text, selection }: EditorState): [before: string, selected: string, after: string] {
  const selected = text.slice(selection.start, selection.end).trim();
  const start = text.indexOf(selected, selection.start);
  return [text.slice(0, start), selected, text.slice(start + selected.length)];
}

function joinAroundSelection(before: string, selected: string, after: string): EditorState {
  return { text: before + selected + after, selection: { start: before.length, end: before.length + selected.length } };
}

function toggleMarker(state: EditorState, marker: string, placeholder: string): EditorState {
  const [before, selected, after] = splitAtSelection(state);
  if (before.endsWith(marker) && after.startsWith(marker)) {
    return joinAroundSelection(before.slice(0, -marker.length), selected, after.slice(marker.length));
  }
  return joinAroundSelection(before + marker, selected || placeholder, marker + after);
}

/** Leaves the cursor where the address continues. */
function insertLink(state: EditorState): EditorState {
  const [before, selected, after] = splitAtSelection(state);
  return joinAroundSelection(`${before}[${selected || "link text"}](https://`, "", `)${after}`);
}

/** Applies to every selected line, and leaves the cursor at the end of the last. */
function toggleLinePrefix({ text, selection }: EditorState, prefix: string): EditorState {
  const start = text.slice(0, selection.start).lastIndexOf("\n") + 1;
  const end = `${text}\n`.indexOf("\n", Math.min(selection.end, text.length));
  const lines = text.slice(start, end).split("\n");
  const newPrefix = lines.every((line) => line.startsWith(prefix)) ? "" : prefix;
  const newLines = lines.map((line) => newPrefix + line.replace(LINE_PREFIX_PATTERN, ""));
  return joinAroundSelection(text.slice(0, start) + newLines.join("\n"), "", text.slice(end));
}

/** Adds the Markdown of `format` to the selection, or removes it if the selection already has it. */
export function applyFormat(state: EditorState, format: Format): EditorState {
  switch (format) {
    case "bold":
      return toggleMarker(state, "**", "bold text");
    case "italic":
      return toggleMarker(state, "_", "italic text");
    case "link":
      return insertLink(state);
    case "heading":
      return toggleLinePrefix(state, "## ");
    case "list":
      return toggleLinePrefix(state, "- ");
    case "quote":
      return toggleLinePrefix(state, "> ");
  }
}
