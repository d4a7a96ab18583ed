import { emptyLookup } from '../../../library/models/track';
import type { ProfileSegment } from '../../models/profile';
import type { Block } from '../../models/session';
import type { SessionContent } from '../../models/sessionContent';
import { listPlannedSegments } from '../../models/sessionSummary';
import type { Template, TemplateBlock } from './templates';

export const templateParts = ['easy', 'hard'] as const;

export type TemplatePart = (typeof templateParts)[number];

export type MusicSource =
  | { type: 'playlist'; playlistId: string }
  | { type: 'pool'; trackIds: string[] };

export type TemplateMusic = Partial<Record<TemplatePart, MusicSource>>;

export function getTemplatePart({ effort }: TemplateBlock): TemplatePart {
  return effort === 'easy' ? 'easy' : 'hard';
}

/** Without `source`, the block has no music and is invalid. */
export function createTemplateBlock(
  block: TemplateBlock,
  source?: MusicSource,
): Block {
  return {
    ...block,
    type: 'pool',
    playlistId: null,
    trackIds: [],
    shuffle: source?.type === 'playlist',
    allowRepeats: false,
    startSecByTrackId: {},
    ...source,
  };
}

/** A part without music of its own plays that of the other part. */
export function applyTemplate(
  { name, blocks, repeatGroups }: Template,
  music: TemplateMusic,
): SessionContent {
  return {
    name,
    repeatGroups,
    blocks: blocks.map(block =>
      createTemplateBlock(
        block,
        music[getTemplatePart(block)] ?? music.easy ?? music.hard,
      ),
    ),
  };
}

export function listTemplateSegments({
  blocks,
  repeatGroups,
}: Template): ProfileSegment[] {
  return listPlannedSegments(
    { blocks: blocks.map(block => createTemplateBlock(block)), repeatGroups },
    emptyLookup,
  );
}
