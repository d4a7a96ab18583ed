import { runToCompletion, type SlicedTask } from '../../utils/timeSlices';
import { mapInBatches } from './batches';
import { createFullSet } from './documentSet';
import {
  buildIndexData,
  getTitleKey,
  type SearchableTrack,
  type SearchIndexData,
} from './indexData';
import {
  matchQuery,
  matchVariants,
  type QueryMatch,
  type QueryVariant,
} from './matchQuery';
import { memoize } from './memoize';
import { rankDocuments, type RankingSource } from './rankDocuments';
import { analyzeText } from './searchTerms';
import { openTermIndex, type PostingTable, type TermIndex } from './termIndex';

const COPY_BATCH_SIZE = 10_000;

interface SearchResult<Item> {
  tracks: Item[];
  totalCount: number;
  /** The variants of the query that matched. Null for an empty query, which matches everything. */
  variants: QueryVariant[] | null;
}

export interface SearchIndex<Item> {
  /** An empty `query` lists every track by title. */
  searchTracks(
    query: string,
    offset: number,
    limit: number,
  ): SearchResult<Item>;
  /** Searches with the `variants` of another index's result, and corrects no typing error itself. */
  searchVariants(variants: readonly QueryVariant[], limit: number): Item[];
}

/** `data` must come from `buildIndexData` for the same `tracks` in the same order. */
export function* openSearchIndex<Item extends SearchableTrack>(
  tracks: readonly Item[],
  { trackOrder, terms, titleTable, artistTable, albumTable }: SearchIndexData,
): SlicedTask<SearchIndex<Item>> {
  const sortedTracks = yield* mapInBatches(
    trackOrder,
    COPY_BATCH_SIZE,
    trackIndex => {
      const track = tracks[trackIndex];
      if (!track) throw new Error(`tracks[${trackIndex}] does not exist`);
      return track;
    },
  );
  const allDocuments = createFullSet(tracks.length);
  const openTables = (...tables: PostingTable[]): SlicedTask<TermIndex> =>
    openTermIndex(terms, tables, allDocuments);
  const source: RankingSource = {
    documentCount: tracks.length,
    // Successive keystrokes compare the same titles.
    getTitleKey: memoize(document =>
      getTitleKey(sortedTracks[document]?.title ?? ''),
    ),
    titleIndex: yield* openTables(titleTable),
    titleArtistIndex: yield* openTables(titleTable, artistTable),
    allFieldsIndex: yield* openTables(titleTable, artistTable, albumTable),
  };

  function listMatches(match: QueryMatch, count: number): Item[] {
    const matches: Item[] = [];
    rankDocuments(source, match, count).forEach(document =>
      matches.push(sortedTracks[document] as Item),
    );
    return matches;
  }

  return {
    searchTracks(query, offset, limit) {
      const analysis = analyzeText(query);
      if (analysis.terms.length === 0) {
        return {
          tracks: sortedTracks.slice(offset, offset + limit),
          totalCount: sortedTracks.length,
          variants: null,
        };
      }
      const match = matchQuery(source.allFieldsIndex, analysis);
      return {
        tracks: listMatches(match, offset + limit).slice(offset),
        totalCount: match.documentCount,
        variants: match.variants,
      };
    },

    searchVariants: (variants, limit) =>
      listMatches(matchVariants(source.allFieldsIndex, variants), limit),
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
