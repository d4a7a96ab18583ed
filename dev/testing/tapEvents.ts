let timeMs = 0;

/** The two events of a double tap, dated 1 s after those of the previous call. */
export function createDoubleTapEvents() {
  timeMs += 1000;
  const nativeEvent = { pageX: 200, pageY: 700 };
  return [
    { nativeEvent, timeStamp: timeMs },
    { nativeEvent, timeStamp: timeMs + 200 },
  ];
}
