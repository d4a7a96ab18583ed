import { runToCompletion, type SlicedTask } from '../../utils/timeSlices';
import { forEachInBatches } from './batches';
import { createBitset } from './bitset';
import {
  buildIndexData,
  getTitleKey,
  type SearchableTrack,
  type SearchIndexData,
} from './indexData';
import {
  matchQuery,
  matchReadings,
  type QueryMatch,
  type Reading,
} from './matchQuery';
import { rankDocuments, type RankingSource } from './rankDocuments';
import { analyzeText } from './searchTerms';
import { openTermIndex, type PostingTable, type TermIndex } from './termIndex';

const COPY_BATCH_SIZE = 10_000;

interface SearchResult<Item> {
  tracks: Item[];
  totalCount: number;
  /** How the query was understood. Null for an empty query, which matches everything. */
  readings: Reading[] | null;
}

export interface SearchIndex<Item> {
  /** An empty `query` lists every track by title. */
  searchTracks(
    query: string,
    offset: number,
    limit: number,
  ): SearchResult<Item>;
  /** Repeats the search of another index, and corrects no typing error itself. */
  searchReadings(readings: readonly Reading[], limit: number): Item[];
}

/** `data` must come from `buildIndexData` for the same `tracks` in the same order. */
export function* openSearchIndex<Item extends SearchableTrack>(
  tracks: readonly Item[],
  { trackOrder, terms, titleTable, artistTable, albumTable }: SearchIndexData,
): SlicedTask<SearchIndex<Item>> {
  const sortedTracks: Item[] = [];
  yield* forEachInBatches(trackOrder, COPY_BATCH_SIZE, trackIndex => {
    const track = tracks[trackIndex];
    if (!track) throw new Error(`trackOrder has no track for ${trackIndex}`);
    sortedTracks.push(track);
  });
  const allDocuments = createBitset(tracks.length).fill(-1);
  const openTables = (...tables: PostingTable[]): SlicedTask<TermIndex> =>
    openTermIndex(terms, tables, allDocuments);
  // Successive keystrokes search the same titles.
  const titleKeys: Record<number, string> = {};
  const source: RankingSource = {
    documentCount: tracks.length,
    getTitleKey: document =>
      (titleKeys[document] ??= getTitleKey(
        sortedTracks[document]?.title ?? '',
      )),
    titleIndex: yield* openTables(titleTable),
    nameIndex: yield* openTables(titleTable, artistTable),
    textIndex: yield* openTables(titleTable, artistTable, albumTable),
  };

  const listMatches = (match: QueryMatch, count: number): Item[] =>
    rankDocuments(source, match, count).flatMap(
      document => sortedTracks[document] ?? [],
    );

  return {
    searchTracks(query, offset, limit) {
      const analysis = analyzeText(query);
      if (analysis.terms.length === 0) {
        return {
          tracks: sortedTracks.slice(offset, offset + limit),
          totalCount: sortedTracks.length,
          readings: null,
        };
      }
      const match = matchQuery(source.textIndex, allDocuments, analysis);
      return {
        tracks: listMatches(match, offset + limit).slice(offset),
        totalCount: match.documentCount,
        readings: match.readings,
      };
    },

    searchReadings: (readings, limit) =>
      listMatches(
        matchReadings(source.textIndex, allDocuments, readings),
        limit,
      ),
  };
}

export function* buildSearchIndex<Item extends SearchableTrack>(
  tracks: readonly Item[],
): SlicedTask<SearchIndex<Item>> {
  return yield* openSearchIndex(tracks, yield* buildIndexData(tracks));
}

/** Builds an index in one call. The app runs the same steps through `runInSlices`. */
export function createSearchIndex<Item extends SearchableTrack>(
  tracks: readonly Item[],
): SearchIndex<Item> {
  return runToCompletion(buildSearchIndex(tracks));
}
