import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useIsLargeText } from '../../components/useIsLargeText';
import { sizes } from '../../constants/theme';
import type { RunView } from '../hooks/useRunView';
import { UpNextList } from './UpNextList';

export function UpNextButton({ run }: { run: RunView }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="playlist-music"
        label="Up Next"
        onPress={() => setIsOpen(true)}
        size={sizes.touchTarget}
      />
      <Sheet
        // With large text the sheet fills the screen, and leaves no backdrop to tap.
        footer={isLargeText && <Button label="Done" onPress={closeSheet} />}
        hasList
        isOpen={isOpen && run.isActive}
        onClose={closeSheet}
        title="Up Next"
      >
        <UpNextList onJump={closeSheet} />
      </Sheet>
    </>
  );
}
