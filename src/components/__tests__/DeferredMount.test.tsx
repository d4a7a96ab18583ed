import { act, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, type ReactNode } from 'react';
import { Text } from 'react-native';

import { durationsMs } from '../../constants/theme';
import { DeferredMount } from '../DeferredMount';

function MountListener({
  children,
  onMount,
}: {
  children?: ReactNode;
  onMount: () => void;
}) {
  useLayoutEffect(onMount, [onMount]);
  return children;
}

test('mounts its children in a commit after that of its parent', () => {
  const mountedNames: string[] = [];

  render(
    <MountListener onMount={() => void mountedNames.push('parent')}>
      <DeferredMount>
        <MountListener onMount={() => void mountedNames.push('child')} />
      </DeferredMount>
    </MountListener>,
  );

  // Within one commit, a child's effect runs before its parent's.
  expect(mountedNames).toEqual(['parent', 'child']);
});

describe('children that are not ready', () => {
  const createContent = (isReady: boolean) => (
    <DeferredMount isReady={isReady}>
      <Text>Content</Text>
    </DeferredMount>
  );
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('stay unmounted during the transition', () => {
    render(createContent(false));

    act(() => jest.advanceTimersByTime(durationsMs.transition - 1));

    expect(screen.queryByText('Content')).toBeNull();
  });

  test('mount as soon as they are ready', () => {
    render(createContent(false));

    screen.rerender(createContent(true));

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });

  test('mount after the transition', () => {
    render(createContent(false));

    act(() => jest.advanceTimersByTime(durationsMs.transition));

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
