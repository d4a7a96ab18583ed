import { render } from '@testing-library/react-native';
import { useLayoutEffect, type ReactNode } from 'react';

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
