import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useOpenAppSettings } from '../../library/access/useOpenAppSettings';
import type { RunState } from '../../playback/models/runState';
import { getSegmentAfterBlock } from '../models/boundaries';
import { canOfferBlockAlerts } from '../models/cueSettings';
import { AlertCard } from './AlertCard';

const isTimedRunPlaying = (run: RunState): boolean =>
  run.status === 'playing' &&
  run.plan.blocks.some(({ endRule }) => endRule === 'duration');

function OfferSheet(): ReactElement | null {
  const { cues, playback, toasts } = useAppModules();
  const openAppSettings = useOpenAppSettings();
  const run = useStore(playback.store, state => state.run);
  if (run === null || !isTimedRunPlaying(run)) return null;
  const { title, detail } = getSegmentAfterBlock(run, run.cursor.blockIndex);
  const declineOffer = (): void => void cues.setBlockAlertsEnabled(false);

  async function acceptOffer(): Promise<void> {
    await cues.setBlockAlertsEnabled(true);
    if (cues.store.getState().permission !== 'denied') return;
    toasts.showToast({
      kind: 'error',
      text: 'Block alerts need notifications.',
      action: { label: 'Open Settings', onPress: openAppSettings },
    });
  }

  return (
    <Sheet
      isOpen
      title="Get an alert at each block?"
      message="Your watch or locked iPhone tells you what’s next, even with another workout app open."
      onClose={declineOffer}
      footer={
        <>
          <Button label="Turn on block alerts" onPress={acceptOffer} />
          <Button label="Not now" variant="secondary" onPress={declineOffer} />
        </>
      }
    >
      <AlertCard title={title} body={detail} />
    </Sheet>
  );
}

/** Asks once, over Now Playing, at the first run of a session with timed blocks. */
export function BlockAlertsOffer(): ReactElement | null {
  const { cues } = useAppModules();
  const isOffered = useStore(
    cues.store,
    state => state.isNowPlayingVisible && canOfferBlockAlerts(state),
  );
  return isOffered ? <OfferSheet /> : null;
}
