import { formatClock } from '../../../src/formatting/formatClock';
import phoneMessages from '../../../src/watch/__fixtures__/phoneMessages.json';
import connection from '../../../src/watch/__fixtures__/scenarios/connection.json';
import controls from '../../../src/watch/__fixtures__/scenarios/controls.json';
import display from '../../../src/watch/__fixtures__/scenarios/display.json';
import doubleTaps from '../../../src/watch/__fixtures__/scenarios/doubleTaps.json';
import setups from '../../../src/watch/__fixtures__/scenarios/setups.json';
import start from '../../../src/watch/__fixtures__/scenarios/start.json';
import {
  decodeCommand,
  phoneMessageSchema,
  type Notice,
} from '../../../src/watch/models/watchProtocol';
import { decodeProfile } from '../core/profileBar';
import { getRemoteDisplay, type RemoteDisplay } from '../core/remoteDisplay';
import {
  getScreen,
  type WatchEffect,
  type WatchEvent,
  type WatchState,
} from '../core/watchState';
import {
  createWatchStateMachine,
  type WatchStateMachine,
} from '../core/watchStateMachine';
import { controlTexts } from '../core/watchTexts';

// `targets/tests/ScenarioTests.swift` runs the same scenarios on the Swift code.

/** How far the phone's clock is ahead of the watch's, unless a message says otherwise. */
const DEFAULT_CLOCK_OFFSET_MS = 1_000_000;

interface FixtureMessage {
  type: 'messageReceived';
  revision: number;
  createdAtMs?: number;
  run?: { phases?: object[] };
  reply?: object;
}

interface Step {
  atMs: number;
  event?: Exclude<WatchEvent, { type: 'messageReceived' }> | FixtureMessage;
  expectedScreen?: Record<string, string>;
  expectedEffects?: string[];
  expectedCommand?: object;
}

interface Scenario {
  title: string;
  setup: keyof typeof setups;
  steps: Step[];
}

/** A fixture's message lists only its differences from `phoneMessages.playing`. */
function createMessage(event: FixtureMessage, atMs: number) {
  const { version, snapshot } = phoneMessages.playing;
  const { revision, createdAtMs = atMs + DEFAULT_CLOCK_OFFSET_MS } = event;
  const phases = (event.run?.phases ?? snapshot.run.phases).map(phase => ({
    ...snapshot.run.phases[0],
    ...phase,
  }));
  const run = event.run ? { ...snapshot.run, ...event.run, phases } : null;
  const defaultReply = {
    commandId: 'other',
    watchTimeMs: atMs,
    result: 'accepted',
    refusal: null,
  };
  return phoneMessageSchema.parse({
    version,
    snapshot: { ...snapshot, revision, createdAtMs, run },
    reply: event.reply ? { ...defaultReply, ...event.reply } : null,
  });
}

function createEvent(
  event: NonNullable<Step['event']>,
  atMs: number,
): WatchEvent {
  if (event.type === 'messageReceived')
    return { type: event.type, message: createMessage(event, atMs) };
  return event.type === 'pressed' && event.touch
    ? { ...event, touch: { ...event.touch, timeMs: atMs } }
    : event;
}

const describeNotice = ({ title, detail }: Notice) => `${title}: ${detail}`;
const formatPercent = (fraction: number) => `${Math.round(fraction * 100)}`;

function describeRemote({ buttons, notice, position }: RemoteDisplay) {
  const labels = buttons.map(({ action, isEnabled }) => {
    const { label } = controlTexts[action];
    return isEnabled ? label : `(${label})`;
  });
  return {
    blockName: position?.phase.blockName ?? 'none',
    number: position
      ? `${position.numberText} ${position.phase.unitText}`
      : 'none',
    elapsedTime: position ? formatClock(position.elapsedMs / 1000) : 'none',
    percent: position ? formatPercent(position.profileFraction) : 'none',
    trackTitle: position?.trackTitle ?? 'none',
    notice: notice ? describeNotice(notice) : 'none',
    buttons: labels.join(', '),
  };
}

function describeScreen(state: WatchState, nowMs: number) {
  const screen = getScreen(state);
  const { kind } = screen;
  switch (kind) {
    case 'remote':
      return {
        kind,
        ...describeRemote(getRemoteDisplay(state, screen.run, nowMs)),
      };
    case 'startUnconfirmed':
      return { kind, canDismiss: `${screen.canDismiss}` };
    case 'startFailed':
      return { kind, notice: describeNotice(screen.notice) };
    case 'finished':
      return { kind, runId: screen.run.runId };
    case 'sessions': {
      const { sessions } = screen.snapshot;
      const bars = decodeProfile(sessions[0].profile).map(
        ({ effort, left, width }) =>
          `${effort} ${formatPercent(left)}+${formatPercent(width)}`,
      );
      return {
        kind,
        names: sessions.map(({ name }) => name).join(', '),
        firstProfile: bars.join(', '),
        isPhoneUnavailable: `${screen.isPhoneUnavailable}`,
      };
    }
    default:
      return screen;
  }
}

function describeEffect(effect: WatchEffect): string {
  return 'haptic' in effect
    ? `haptic ${effect.haptic}`
    : `${effect.command.action} ${effect.command.commandId}`;
}

/** Fires each deadline up to the step's time, then sends its event. */
function applyStep(machine: WatchStateMachine, { atMs, event }: Step) {
  const effects: WatchEffect[] = [];
  let deadlineMs = machine.getNextDeadlineMs();
  while (deadlineMs !== null && deadlineMs <= atMs) {
    effects.push(
      ...machine.handleEvent({ type: 'deadlineReached' }, deadlineMs),
    );
    deadlineMs = machine.getNextDeadlineMs();
  }
  if (event)
    effects.push(...machine.handleEvent(createEvent(event, atMs), atMs));
  return effects;
}

describe.each(
  Object.entries({ connection, start, display, controls, doubleTaps }),
)('%s', (_topic, fixture) => {
  const scenarios = fixture.scenarios as Scenario[];

  test.each(scenarios.map(scenario => [scenario.title, scenario] as const))(
    '%s',
    (_title, { setup, steps }) => {
      const machine = createWatchStateMachine('watch');

      for (const step of [...(setups[setup] as Step[]), ...steps]) {
        const effects = applyStep(machine, step);

        expect(describeScreen(machine.getState(), step.atMs)).toMatchObject(
          step.expectedScreen ?? {},
        );
        if (step.expectedEffects) {
          expect(effects.map(describeEffect)).toEqual(step.expectedEffects);
        }
        if (step.expectedCommand) {
          const command = decodeCommand(JSON.stringify(step.expectedCommand));
          expect(effects.at(-1)).toEqual({ command });
        }
      }
    },
  );
});
