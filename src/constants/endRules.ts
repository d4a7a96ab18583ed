/** An ending rule has the same label, color and icon on every screen. */
export const endRules = {
  songCount: {
    label: 'Song Count',
    color: '#00B7FE',
    card: '#04222F',
    icon: 'music-note',
  },
  duration: {
    label: 'Duration',
    color: '#FEE522',
    card: '#2E2A06',
    icon: 'timer-outline',
  },
  manual: {
    label: 'Manual',
    color: '#BF83F2',
    card: '#261838',
    icon: 'gesture-tap',
  },
  finishSignal: {
    label: 'Finish Signal',
    color: '#FF4F78',
    card: '#370411',
    icon: 'flag-checkered',
  },
} as const;
