import { trimText } from '../customWord';

const DIRECTIVE_PATTERN =
  /^#(separator|html|columns|tags|deck|notetype|if matches|(?:guid|notetype|deck|tags) column):(.*)$/gim;

const SEPARATORS = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['space', ' '],
  ['pipe', '|'],
  ['colon', ':'],
]);

/** The named entities that HTML serialisation produces. */
const ENTITIES = new Map([
  ['nbsp', ' '],
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['quot', '"'],
  ['apos', "'"],
]);

interface AnkiExport {
  /** The text with its directive lines emptied, so that line numbers are unchanged. */
  body: string;
  /** Undefined without a directive, as is `isHtml`. */
  delimiter?: string;
  isHtml?: boolean;
  /** The indexes of the guid, note type, deck and tags columns. */
  metadataIndexes: number[];
}

export function readAnkiDirectives(text: string): AnkiExport {
  const directives: Omit<AnkiExport, 'body'> = { metadataIndexes: [] };
  const preamble = /^(\s*#.*\n){0,20}/.exec(text)?.[0] ?? '';
  const keptLines = preamble.replace(DIRECTIVE_PATTERN, (_line, rawName: string, value: string) => {
    const name = rawName.toLowerCase();
    const keyword = value.trim().toLowerCase();
    if (name === 'separator') {
      directives.delimiter = value.length === 1 ? value : SEPARATORS.get(keyword);
    } else if (name === 'html') {
      directives.isHtml = keyword.startsWith('true');
    } else if (name.endsWith(' column')) {
      directives.metadataIndexes.push(parseInt(keyword, 10) - 1);
    }
    // The value of `#columns:` is a header row.
    return name === 'columns' ? value : '';
  });
  return { ...directives, body: keptLines + text.slice(preamble.length) };
}

export function containsHtml(text: string): boolean {
  return /<br ?\/?>|<\/[a-z]+>|<img |&nbsp;/i.test(text);
}

function decodeEntities(text: string): string {
  return text.replace(/&(#\d{1,6}|#x[\da-f]{1,5}|[a-z]{2,4});/gi, (entity, name: string) =>
    name.startsWith('#')
      ? String.fromCodePoint(Number(`0${name.slice(1)}`))
      : (ENTITIES.get(name) ?? entity),
  );
}

/** Block elements become lines, and ruby becomes Anki's `漢字[かんじ]` notation. */
export function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<(rp|style|script)\b[^<>]*>[^<]*/gi, '')
    .replace(/<rt\b[^<>]*>([^<]+)/gi, '[$1]')
    .replace(/<\/?(br|div|p|li)\b[^<>]*>/gi, '\n')
    .replace(/<[a-z/!][^<>]*>/gi, '');
  return decodeEntities(text).replace(/\n+/g, '\n');
}

export function removeSoundTags(text: string): string {
  return trimText(text.replace(/\[sound:[^[\]]*\]/g, ''));
}
