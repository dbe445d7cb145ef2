import { compile } from 'html-to-text';

/** Far above the length of a shoot's notes. It bounds the work for one event. */
const MAX_HTML_LENGTH = 32_000;
const MAX_NESTING_DEPTH = 100;

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

// What Google's editor, booking tools and Outlook invitations write.
const HTML_TAGS = [
  ...HEADING_TAGS,
  ...'html html-blob head meta title style script body div p o:p br wbr hr blockquote pre center'.split(' '),
  ...'a b i u s em strong small sub sup code font span img'.split(' '),
  ...'ul ol li table thead tbody tfoot tr th td'.split(' '),
].join('|');

/** A `<` that opens no known tag or comment, as in `<TBC>` or `<name@example.com>`. */
const LITERAL_BRACKET = new RegExp(
  String.raw`<(?!!--|!doctype|/?(?:${HTML_TAGS})(?:\s+[\w:-]+=[^<>]*|\s*/?)>)`,
  'gi',
);

/** An `&` that starts no complete entity. An HTML parser would read the `&reg` of `?a=1&region=2` as one. */
const LITERAL_AMPERSAND = /&(?!#?\w+;)/g;

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: MAX_NESTING_DEPTH },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '- ' } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['th', 'td'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
    ...HEADING_TAGS.map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

/** Converts a description, which is HTML or plain text with nothing to say which, to plain text. */
export const convertDescription = (description: string): string =>
  convertHtml(
    description
      .slice(0, MAX_HTML_LENGTH)
      .replace(LITERAL_AMPERSAND, '&amp;')
      .replace(LITERAL_BRACKET, '&lt;'),
  )
    .replaceAll('\u00a0', ' ')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
