/** An effort has the same label, color and bar height on every screen and on the watch. */
export const efforts = {
  easy: { label: 'Easy', color: '#00B7FE', card: '#04222F', barHeight: 0.3 },
  steady: {
    label: 'Steady',
    color: '#9DEC2C',
    card: '#162306',
    barHeight: 0.55,
  },
  hard: { label: 'Hard', color: '#FF9F0A', card: '#33200A', barHeight: 0.8 },
  max: { label: 'Max', color: '#FF4F78', card: '#370411', barHeight: 1 },
} as const;
