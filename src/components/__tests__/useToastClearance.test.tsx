import { act, renderHook } from '@testing-library/react-native';

import { useToastClearance } from '../useToastClearance';

/** The content ends at offset 400, and at 460 once its padding has grown. */
function growPadding(offset: number, toastHeight: number) {
  const scrollToOffset = jest.fn();
  const { rerender, result } = renderHook(
    (paddingBottom: number) => useToastClearance(paddingBottom, scrollToOffset),
    { initialProps: 100 },
  );
  result.current.updateMetrics({
    offset,
    rowsHeight: 900,
    viewportHeight: 600,
  });
  act(() => {
    result.current.setToastHeight(toastHeight);
    rerender(160);
  });
  return scrollToOffset;
}

test('a toast over the last row scrolls the content to its new end', () => {
  expect(growPadding(400, 50)).toHaveBeenLastCalledWith(460);
});

test('a toast leaves the content in place while the last row is out of view', () => {
  expect(growPadding(300, 50)).not.toHaveBeenCalled();
});

test('a footer that grows without a toast leaves the content in place', () => {
  expect(growPadding(400, 0)).not.toHaveBeenCalled();
});
