import { applyFormat, type Format } from "@/app/coach/applyFormat";

/** `‹` and `›` mark the selection. */
function parseState(markedText: string) {
  const selection = { start: markedText.indexOf("‹"), end: markedText.indexOf("›") - 1 };
  return { text: markedText.replace(/[‹›]/g, ""), selection };
}

describe("applyFormat", () => {
  it.each<[string, Format, string, string]>([
    ["wraps the selection", "bold", "a ‹b› c", "a **‹b›** c"],
    ["leaves selected whitespace outside the markers", "italic", "a ‹b ›c", "a _‹b›_ c"],
    ["removes the markers around the selection", "bold", "a **‹b›** c", "a ‹b› c"],
    ["inserts a selected placeholder at the cursor", "bold", "a ‹›", "a **‹bold text›**"],
    ["puts the cursor in the address of a link", "link", "‹a› b", "[a](https://‹›) b"],
    ["prefixes the line of the cursor", "heading", "a\nb‹›c\nd", "a\n## bc‹›\nd"],
    ["prefixes every selected line", "list", "‹a\nb›", "- a\n- b‹›"],
    ["removes a prefix that the line has", "quote", "> a‹›", "a‹›"],
    ["replaces another prefix", "quote", "## a‹›", "> a‹›"],
    ["starts an empty text", "list", "‹›", "- ‹›"],
  ])("%s", (_description, format, markedText, expectedMarkedText) => {
    expect(applyFormat(parseState(markedText), format)).toEqual(parseState(expectedMarkedText));
  });
});
