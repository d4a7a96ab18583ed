/*
 * A document is a track's number in title order. A term is a normalized word,
 * and a posting records that a field of a document has a term.
 */

import type { SlicedTask } from '../../utils/timeSlices';
import { forEachInBatches, mapInBatches, processInBatches } from './batches';
import { analyzeText } from './searchTerms';
import { sortIndexes, sortStrings } from './sorting';
import { createSortKey, MAX_CHARACTER } from './sortKeys';
import type { PostingTable } from './termIndex';
import { createVocabulary } from './vocabulary';

const TRACK_BATCH_SIZE = 50;
const DOCUMENT_BATCH_SIZE = 500;
const TERM_BATCH_SIZE = 2_000;

export interface SearchableTrack {
  id: string;
  title: string;
  artist: string;
  album: string;
}

/** The part of an index that is slow to compute, and is therefore saved. */
export interface SearchIndexData {
  /** The indexes of the tracks, sorted by title. A position here is a document number. */
  trackOrder: readonly number[] | Int32Array;
  /** In ascending order, each with `WORD_END`. */
  terms: string[];
  titleTable: PostingTable;
  artistTable: PostingTable;
  albumTable: PostingTable;
}

/** The key by which documents are sorted. A title without a word comes last. */
export function getTitleKey(title: string): string {
  return createSortKey(analyzeText(title).words) || MAX_CHARACTER;
}

/** A counting sort of all pairs of term and document. `termOrder` has the term ids in the order of the sorted terms. */
function* buildPostingTable(
  trackOrder: readonly number[],
  termOrder: readonly number[],
  termIdsByTrack: readonly number[][],
): SlicedTask<PostingTable> {
  // First the number of postings of each term, then the offset of its next one.
  const cursors = new Array<number>(termOrder.length).fill(0);
  yield* forEachInBatches(termIdsByTrack, DOCUMENT_BATCH_SIZE, termIds => {
    for (const termId of termIds) cursors[termId] = (cursors[termId] ?? 0) + 1;
  });

  const offsets = new Int32Array(termOrder.length + 1);
  let postingCount = 0;
  yield* processInBatches(
    0,
    termOrder.length,
    TERM_BATCH_SIZE,
    (start, end) => {
      for (let position = start; position < end; position += 1) {
        const termId = termOrder[position] ?? 0;
        const count = cursors[termId] ?? 0;
        cursors[termId] = postingCount;
        postingCount += count;
        offsets[position + 1] = postingCount;
      }
    },
  );

  const postings = new Int32Array(postingCount);
  yield* forEachInBatches(
    trackOrder,
    DOCUMENT_BATCH_SIZE,
    (trackIndex, document) => {
      for (const termId of termIdsByTrack[trackIndex] ?? []) {
        const offset = cursors[termId] ?? 0;
        postings[offset] = document;
        cursors[termId] = offset + 1;
      }
    },
  );
  return { offsets, postings };
}

export function* buildIndexData(
  tracks: readonly SearchableTrack[],
): SlicedTask<SearchIndexData> {
  const vocabulary = createVocabulary();
  const titleKeys: string[] = [];
  const titleTermIds: number[][] = [];
  const artistTermIds: number[][] = [];
  const albumTermIds: number[][] = [];
  yield* forEachInBatches(tracks, TRACK_BATCH_SIZE, track => {
    const title = vocabulary.analyzePhrase(track.title);
    titleKeys.push(title.sortKey || MAX_CHARACTER);
    titleTermIds.push(title.termIds);
    artistTermIds.push(vocabulary.getCachedPhrase(track.artist).termIds);
    albumTermIds.push(vocabulary.getCachedPhrase(track.album).termIds);
  });

  const trackOrder = yield* sortIndexes(titleKeys);
  const terms = yield* sortStrings(vocabulary.terms);
  const termOrder = yield* mapInBatches(
    terms,
    TERM_BATCH_SIZE,
    vocabulary.getTermId,
  );
  return {
    trackOrder,
    terms,
    titleTable: yield* buildPostingTable(trackOrder, termOrder, titleTermIds),
    artistTable: yield* buildPostingTable(trackOrder, termOrder, artistTermIds),
    albumTable: yield* buildPostingTable(trackOrder, termOrder, albumTermIds),
  };
}
