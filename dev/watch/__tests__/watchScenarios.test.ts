import phoneMessages from '../../../src/watch/__fixtures__/phoneMessages.json';
import fixture from '../../../src/watch/__fixtures__/scenarios.json';
import {
  decodeCommand,
  phoneMessageSchema,
} from '../../../src/watch/models/watchProtocol';
import {
  formatElapsedTime,
  getBlockProgress,
  startFailureTexts,
} from '../watchDisplay';
import {
  getScreen,
  type WatchEffect,
  type WatchEvent,
  type WatchScreen,
} from '../watchState';
import {
  createWatchStateMachine,
  type WatchStateMachine,
} from '../watchStateMachine';

// `targets/tests/ScenarioTests.swift` runs the same scenarios on the Swift code.

type FixtureEvent =
  | Exclude<WatchEvent, { type: 'messageReceived' }>
  | { type: 'messageReceived'; revision: number; run?: object; reply?: object };

interface Step {
  atMs: number;
  event?: FixtureEvent;
  expectedScreen?: Record<string, string>;
  expectedEffects?: string[];
  expectedCommand?: object;
}

const { setups, scenarios } = fixture as {
  setups: Record<string, Step[]>;
  scenarios: { title: string; setup: string; steps: Step[] }[];
};

/** A fixture's message lists only its differences from `phoneMessages.playing`. */
function createEvent(event: FixtureEvent): WatchEvent {
  if (event.type !== 'messageReceived') return event;
  const { version, snapshot } = phoneMessages.playing;
  const { revision, reply = null } = event;
  const run = event.run
    ? { ...snapshot.run, anchorAtMs: 0, ...event.run }
    : null;
  const message = { version, snapshot: { ...snapshot, revision, run }, reply };
  return { type: event.type, message: phoneMessageSchema.parse(message) };
}

function describeScreen(screen: WatchScreen, nowMs: number) {
  switch (screen.kind) {
    case 'remote': {
      const { value, unit, fraction } = getBlockProgress(screen.run, nowMs);
      return {
        blockName: screen.run.blockName,
        songTitle: screen.run.songTitle,
        elapsedTime: formatElapsedTime(screen.run, nowMs),
        progress: `${value} ${unit}`,
        percent: fraction === null ? 'none' : `${Math.floor(fraction * 100)}`,
        isReconnecting: `${screen.isReconnecting}`,
      };
    }
    case 'starting':
      return { sessionName: screen.sessionName };
    case 'startFailed':
      return { title: startFailureTexts[screen.failure].title };
    case 'finished':
      return { status: screen.run.status };
    case 'notSynced':
      return {};
    case 'sessions':
      return {
        names: screen.snapshot.sessions.map(({ name }) => name).join(', '),
        isPhoneUnavailable: `${screen.isPhoneUnavailable}`,
      };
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
  if (event) effects.push(...machine.handleEvent(createEvent(event), atMs));
  return effects;
}

test.each(scenarios.map(scenario => [scenario.title, scenario] as const))(
  '%s',
  (_title, { setup, steps }) => {
    const machine = createWatchStateMachine('watch');

    for (const step of [...setups[setup], ...steps]) {
      const effects = applyStep(machine, step);

      const screen = getScreen(machine.getState());
      expect({
        kind: screen.kind,
        ...describeScreen(screen, step.atMs),
      }).toMatchObject(step.expectedScreen ?? {});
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
