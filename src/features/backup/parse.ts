/** A file that is read a piece at a time. A `Blob` is one. */
export interface TextFile {
  size: number;
  slice(from: number, to: number): { text(): Promise<string> };
}

const PIECE_BYTES = 2 ** 21;
/** What a backup holds beside its log is a few megabytes at most. */
const LONGEST_REST = 2 ** 26;
const LOG_START = /"answers"\s*:\s*\[/;

/** Takes the whole records off the start of a list's text. Null if it does not start with a run of them. */
function takeRecords(list: string): { records: unknown[]; rest: string } | null {
  const next = list.lastIndexOf('{');
  const comma = list.lastIndexOf(',', next);
  if (next < 0 || comma < 0) return null;
  try {
    return { records: JSON.parse(`[${list.slice(0, comma)}]`), rest: list.slice(comma + 1) };
  } catch {
    return null;
  }
}

/**
 * Reads a file, and parses its log as it comes, since a long one would not fit in one string. What is left in `rest`
 * is the file's JSON without the `earlier` answers. A file that is plainly no backup is not read to its end.
 */
export async function splitLog(
  file: TextFile,
  onProgress: (share: number) => Promise<void>,
): Promise<{ earlier: unknown[]; rest: string }> {
  const batches: unknown[][] = [];
  let rest = '';
  for (let from = 0; from < file.size && rest.length < LONGEST_REST; from += PIECE_BYTES) {
    await onProgress(from / file.size);
    // To `trimStart`, a byte-order mark is white space.
    rest = (rest + (await file.slice(from, from + PIECE_BYTES).text())).trimStart();
    if (/^[^{]/.test(rest)) break;
    const start = from + PIECE_BYTES < file.size && LOG_START.exec(rest);
    if (!start) continue;
    const listAt = start.index + start[0].length;
    const taken = takeRecords(rest.slice(listAt));
    if (!taken) continue;
    batches.push(taken.records);
    rest = rest.slice(0, listAt) + taken.rest;
  }
  return { earlier: batches.flat(), rest };
}
