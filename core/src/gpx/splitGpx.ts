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
 * The content of points, such as time and heart rate, is left out: nothing reads it, and it would
 * take most of the XML parser's time.
 */
export function* splitGpx(text: string): Generator<GpxPart> {
  const openElements: { startTag: string; endTag: string }[] = [];
  let part: GpxPart = { xml: '', startIndex: 0, firstPointName: null };
  let pendingIndex = 0;
  let pointContentIndex: number | null = null;

  for (const { 0: tag, 1: name, 2: localName, index } of text.matchAll(TOKEN)) {
    if (localName === undefined) {
      continue;
    }
    const isEndTag = tag.startsWith('</');
    const isStartTag = !isEndTag && !tag.endsWith('/>');
    const isPoint = POINT_NAMES.includes(localName);
    if (isPoint && isEndTag) {
      part.xml += text.slice(pendingIndex, pointContentIndex ?? index);
      pendingIndex = index;
    } else if (isPoint && index - part.startIndex >= PART_LENGTH) {
      const endTags = openElements.reduce((tags, { endTag }) => endTag + tags, '');
      yield { ...part, xml: part.xml + text.slice(pendingIndex, index) + endTags };
      const startTags = openElements.map(({ startTag }) => startTag).join('');
      part = { xml: startTags, startIndex: index, firstPointName: localName };
      pendingIndex = index;
    } else if (isEndTag) {
      openElements.pop();
    } else if (isStartTag && !isPoint) {
      openElements.push({ startTag: tag, endTag: `</${name}>` });
    }
    pointContentIndex = isPoint && isStartTag ? index + tag.length : null;
  }
  yield { ...part, xml: part.xml + text.slice(pendingIndex) };
}
