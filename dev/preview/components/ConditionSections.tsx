import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../preview';
import {
  PanelActions,
  PanelChoice,
  PanelSection,
  PanelSwitch,
} from './PanelParts';
import { SystemPlayer } from './SystemPlayer';

const SLOW_RESPONSE_DELAY_MS = 2500;
const UNPLAYABLE_TRACK_INTERVAL = 4;
const UNAVAILABLE_TRACK_INTERVAL = 7;

interface SectionProps {
  preview: Preview;
}

const selectEveryNthTrackId = (preview: Preview, interval: number): string[] =>
  preview.store
    .getState()
    .catalog.tracks.filter((_, index) => (index + 1) % interval === 0)
    .map(track => track.id);

export function PlaybackSection({ preview }: SectionProps): ReactElement {
  const { clock, configure, music } = preview;
  const { clockSpeed } = useStore(preview.settingsStore);
  return (
    <PanelSection icon="play-circle" title="Playback">
      <SystemPlayer preview={preview} />
      <PanelActions
        actions={[
          {
            icon: 'phone-incoming',
            label: 'Incoming call',
            onPress: music.pressSystemPause,
          },
          {
            icon: 'swap-horizontal',
            label: 'Play another song',
            onPress: () => music.playExternalTrack('A song from the Music app'),
          },
          {
            icon: 'fast-forward',
            label: 'Ahead 1 min',
            onPress: () => clock.advanceBy(60_000),
          },
          {
            icon: 'fast-forward',
            label: 'Ahead 10 min',
            onPress: () => clock.advanceBy(600_000),
          },
        ]}
      />
      <PanelChoice
        label="Clock speed"
        options={[1, 5, 20, 60].map(value => ({ label: `${value}×`, value }))}
        value={clockSpeed}
        onChange={value => configure({ clockSpeed: value })}
      />
    </PanelSection>
  );
}

export function MusicServiceSection({ preview }: SectionProps): ReactElement {
  const { configure } = preview;
  const settings = useStore(preview.settingsStore);
  const trackCount = useStore(
    preview.store,
    state => state.catalog.tracks.length,
  );
  const unplayableCount = settings.unplayableTrackIds.length;
  const someOrAllInterval =
    unplayableCount < trackCount ? UNPLAYABLE_TRACK_INTERVAL : 1;

  function setRefusesAuthorization(refusesAuthorization: boolean): void {
    // Before the first request, the switch only decides the answer to that request.
    if (settings.authorizationStatus === 'notDetermined')
      return configure({ refusesAuthorization });
    configure({
      refusesAuthorization,
      authorizationStatus: refusesAuthorization ? 'denied' : 'authorized',
    });
  }

  return (
    <PanelSection icon="music" title="Music service">
      <PanelSwitch
        label="Refuse library access"
        value={settings.refusesAuthorization}
        onChange={setRefusesAuthorization}
      />
      <PanelSwitch
        label="No subscription"
        value={settings.subscriptionStatus === 'inactive'}
        onChange={isOn =>
          configure({ subscriptionStatus: isOn ? 'inactive' : 'active' })
        }
      />
      <PanelSwitch
        label="Slow answers"
        value={settings.responseDelayMs > 0}
        onChange={isOn =>
          configure({ responseDelayMs: isOn ? SLOW_RESPONSE_DELAY_MS : 0 })
        }
      />
      <PanelSwitch
        label="Service error"
        value={settings.failsRequests}
        onChange={failsRequests => configure({ failsRequests })}
      />
      <PanelSwitch
        label="List some songs as unavailable"
        value={settings.unavailableTrackIds.length > 0}
        onChange={isOn =>
          configure({
            unavailableTrackIds: isOn
              ? selectEveryNthTrackId(preview, UNAVAILABLE_TRACK_INTERVAL)
              : [],
          })
        }
      />
      <PanelChoice
        label="Unplayable songs"
        options={[
          { label: 'None', value: null },
          { label: 'Some', value: UNPLAYABLE_TRACK_INTERVAL },
          { label: 'All', value: 1 },
        ]}
        value={unplayableCount === 0 ? null : someOrAllInterval}
        onChange={interval =>
          configure({
            unplayableTrackIds:
              interval === null ? [] : selectEveryNthTrackId(preview, interval),
          })
        }
      />
    </PanelSection>
  );
}

export function PhoneSection({ preview }: SectionProps): ReactElement {
  const { configure } = preview;
  const settings = useStore(preview.settingsStore);
  return (
    <PanelSection icon="cellphone" title="iPhone">
      <PanelSwitch
        label="Offline"
        value={!settings.isOnline}
        onChange={isOffline => configure({ isOnline: !isOffline })}
      />
      <PanelSwitch
        label="Locked"
        value={settings.isPhoneLocked}
        onChange={isPhoneLocked => configure({ isPhoneLocked })}
      />
      <PanelSwitch
        label="App suspended"
        value={settings.isSuspended}
        onChange={isSuspended => configure({ isSuspended })}
      />
      <PanelSwitch
        label="US dates and times"
        value={settings.regionCode === 'US'}
        onChange={isOn => configure({ regionCode: isOn ? 'US' : 'GB' })}
      />
      <PanelSwitch
        label="Storage writes fail"
        value={settings.failsWrites}
        onChange={failsWrites => configure({ failsWrites })}
      />
      <PanelSwitch
        label="Backup service fails"
        value={settings.failsBackups}
        onChange={failsBackups => configure({ failsBackups })}
      />
      <PanelActions
        actions={[
          {
            icon: 'restart',
            label: 'Terminate and relaunch',
            onPress: preview.relaunchApp,
          },
        ]}
      />
    </PanelSection>
  );
}

export function WatchSection({ preview }: SectionProps): ReactElement {
  const { configure } = preview;
  const settings = useStore(preview.settingsStore);
  return (
    <PanelSection icon="watch" title="Apple Watch">
      <PanelSwitch
        label="Phone unreachable"
        value={!settings.isPhoneReachable}
        onChange={isOn => configure({ isPhoneReachable: !isOn })}
      />
      <PanelSwitch
        label="Wrist lowered"
        value={settings.isWristLowered}
        onChange={isWristLowered => configure({ isWristLowered })}
      />
      <PanelChoice
        label="Message delay"
        options={[0, 1, 5].map(delaySec => ({
          label: `${delaySec} s`,
          value: delaySec * 1000,
        }))}
        value={settings.messageDelayMs}
        onChange={messageDelayMs => configure({ messageDelayMs })}
      />
      <PanelChoice
        label="Status"
        options={
          [
            { label: 'Paired', value: 'connected' },
            { label: 'No app', value: 'appNotInstalled' },
            { label: 'Unpaired', value: 'notPaired' },
          ] as const
        }
        value={settings.watchStatus}
        onChange={watchStatus => configure({ watchStatus })}
      />
    </PanelSection>
  );
}
