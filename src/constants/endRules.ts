/** An ending rule has the same label and icon on every screen. */
export const endRules = {
  songCount: {
    label: 'Song Count',
    icon: 'music-note',
  },
  duration: {
    label: 'Duration',
    icon: 'timer-outline',
  },
  manual: {
    label: 'Manual',
    icon: 'gesture-tap',
  },
  finishSignal: {
    label: 'Finish Signal',
    icon: 'flag-checkered',
  },
} as const;
