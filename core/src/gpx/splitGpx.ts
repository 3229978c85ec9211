// A DOM takes about 60 times the memory of its text.
const PART_LENGTH = 50_000;

const POINT_NAMES = ['trkpt', 'rtept', 'wpt'];
const COMMENT = /<!--[\s\S]*?(?:-->|$)/;
const CDATA_SECTION = /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)/;
const TAG = /<\/?((?:[\w.-]+:)?(gpx|trk|trkseg|rte|trkpt|rtept|wpt))(?:[\s/][^<>]*)?>/;
// Comments and CDATA sections are matched so that a tag inside one is skipped.
const TOKEN = new RegExp([COMMENT, CDATA_SECTION, TAG].map(({ source }) => source).join('|'), 'g');

export interface GpxPart {
  /** A complete XML document. */
  xml: string;
  /** The index in the whole text at which this part starts. */
  startIndex: number;
  /** The local name of the point before which the text was cut. Null for the first part. */
  firstPointName: string | null;
}

/**
 * Cuts a GPX document before points, into documents of about `PART_LENGTH` characters.
 * The elements that are open at a cut are closed in one part and reopened in the next.
 */
export function* splitGpx(text: string): Generator<GpxPart> {
  const openElements: { startTag: string; endTag: string }[] = [];
  let reopeningTags = '';
  let startIndex = 0;
  let firstPointName: string | null = null;

  for (const { 0: tag, 1: name, 2: localName, index } of text.matchAll(TOKEN)) {
    if (localName === undefined) {
      continue;
    }
    const isEndTag = tag.startsWith('</');
    if (!POINT_NAMES.includes(localName)) {
      if (isEndTag) {
        openElements.pop();
      } else if (!tag.endsWith('/>')) {
        openElements.push({ startTag: tag, endTag: `</${name}>` });
      }
    } else if (!isEndTag && index - startIndex >= PART_LENGTH) {
      const endTags = openElements.reduce((tags, { endTag }) => endTag + tags, '');
      const xml = reopeningTags + text.slice(startIndex, index) + endTags;
      yield { xml, startIndex, firstPointName };
      reopeningTags = openElements.map(({ startTag }) => startTag).join('');
      startIndex = index;
      firstPointName = localName;
    }
  }
  yield { xml: reopeningTags + text.slice(startIndex), startIndex, firstPointName };
}
