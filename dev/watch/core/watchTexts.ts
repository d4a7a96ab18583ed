import type {
  ControlAction,
  Notice,
} from '../../../src/watch/models/watchProtocol';

export const phoneUnavailableNotice: Notice = {
  title: 'Open the app on your phone',
  detail: 'Keep it unlocked and nearby.',
};

export const controlTexts: Record<
  ControlAction,
  { label: string; failureTitle: string }
> = {
  play: { label: 'Resume', failureTitle: 'Didn’t resume' },
  pause: { label: 'Pause', failureTitle: 'Didn’t pause' },
  skip: { label: 'Skip song', failureTitle: 'Didn’t skip' },
  nextBlock: { label: 'Next block', failureTitle: 'Didn’t move on' },
  finish: { label: 'Finish', failureTitle: 'Didn’t finish' },
  undo: { label: 'Undo', failureTitle: 'Didn’t undo' },
  end: { label: 'End session', failureTitle: 'Didn’t end' },
};
