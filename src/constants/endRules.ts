/** An ending rule has the same label, color and icon on every screen. */
export const endRules = {
  songCount: {
    label: 'Song Count',
    color: '#00B7FE',
    icon: 'music-note',
  },
  duration: {
    label: 'Duration',
    color: '#FEE522',
    icon: 'timer-outline',
  },
  manual: {
    label: 'Manual',
    color: '#BF83F2',
    icon: 'gesture-tap',
  },
  finishSignal: {
    label: 'Finish Signal',
    color: '#FF4F78',
    icon: 'flag-checkered',
  },
} as const;
