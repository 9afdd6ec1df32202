import { Lexer, type MarkedToken, type Token } from "marked";

export interface TextSpan {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  /** Always an `https:` URL. */
  url?: string;
}

export interface ArticleBlock {
  type: "heading" | "paragraph" | "quote" | "listItem";
  spans: TextSpan[];
  /** The bullet or number of a list item. */
  marker?: string;
}

type SpanStyle = Omit<TextSpan, "text">;

// The pattern allows no credentials, with which `https://trusted.example@other.example` disguises its host.
const HTTPS_URL_PATTERN = /^https:\/\/[A-Za-z0-9][A-Za-z0-9.-]*(:\d+)?([/?#]\S*)?$/;

function parseSpans(tokens: Token[], style: SpanStyle = {}): TextSpan[] {
  return (tokens as MarkedToken[]).flatMap((token): TextSpan[] => {
    switch (token.type) {
      case "strong":
        return parseSpans(token.tokens, { ...style, isBold: true });
      case "em":
        return parseSpans(token.tokens, { ...style, isItalic: true });
      case "link":
        return parseSpans(token.tokens, HTTPS_URL_PATTERN.test(token.href) ? { ...style, url: token.href } : style);
      case "image":
      case "escape":
        return [{ ...style, text: token.text }];
      case "br":
        return [{ text: "\n" }];
      default:
        return [{ ...style, text: token.raw }];
    }
  });
}

function parseBlocks(tokens: Token[]): ArticleBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): ArticleBlock[] => {
    switch (token.type) {
      case "space":
      case "def":
        return [];
      case "heading":
        return [{ type: "heading", spans: parseSpans(token.tokens) }];
      case "paragraph":
      case "text":
        return [{ type: "paragraph", spans: parseSpans(token.tokens ?? []) }];
      case "blockquote":
        return parseBlocks(token.tokens).map(({ spans }) => ({ type: "quote", spans }));
      case "list":
        return token.items.flatMap((item, itemIndex) => {
          const marker = token.ordered ? `${Number(token.start) + itemIndex}.` : "•";
          return parseBlocks(item.tokens).map((block, blockIndex) => ({
            type: "listItem",
            spans: block.spans,
            marker: blockIndex === 0 ? marker : block.marker,
          }));
        });
      default:
        return [{ type: "paragraph", spans: [{ text: token.raw.trim() }] }];
    }
  });
}

/**
 * Reads headings, paragraphs, quotes, lists, bold, italic and `https:` links. An image becomes its alternative text,
 * another link its label, and any other Markdown or HTML stays literal text.
 */
export function parseArticleBody(body: string): ArticleBlock[] {
  try {
    return parseBlocks(Lexer.lex(body));
  } catch (error) {
    // The lexer is recursive, so thousands of nested markers overflow the stack.
    if (error instanceof RangeError) {
      return [{ type: "paragraph", spans: [{ text: body }] }];
    }
    throw error;
  }
}
