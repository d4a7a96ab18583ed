import {
  backedUpData,
  createRestoreScenario,
  localData,
  type RestoreScenario,
} from './restoreScenario';
import {
  readUserData,
  relaunchPhone,
  terminateAtWrite,
  type TestPhone,
} from './testBackupService';

let scenario: RestoreScenario;

beforeEach(async () => {
  scenario = await createRestoreScenario();
});

const restoreBackup = ({ backups }: TestPhone) =>
  backups.restoreBackup(scenario.secret, scenario.backupId);

const readState = async (phone: TestPhone) => ({
  ...(await readUserData(phone)),
  secret: await phone.backups.getSecret(),
});

test('a termination at any write leaves the old data and secret, or the new ones', async () => {
  const restoredState = { ...backedUpData, secret: scenario.secret };
  const sessionIds = new Set<string>();

  for (let writeIndex = 0; ; writeIndex += 1) {
    const phone = await scenario.startTargetPhone();
    const oldState = await readState(phone);
    if (
      !(await terminateAtWrite(phone, writeIndex, () => restoreBackup(phone)))
    )
      break;

    const state = await readState(await relaunchPhone(phone));

    expect([oldState, restoredState]).toContainEqual(state);
    sessionIds.add(state.sessions[0]!.id);
  }

  expect([...sessionIds]).toEqual(['local', 'session']);
});

test.each([
  'library/',
  '/sessions/',
  '/runs/',
  '/diagnostics/',
  '/settings',
  'user/generation',
])('a failed write of %s keeps the old data and secret', async keyPart => {
  const phone = await scenario.startTargetPhone();
  const expectedState = {
    ...localData,
    secret: await phone.backups.getSecret(),
  };
  phone.services.keyValueStore.failWrites(key => key.includes(keyPart));

  expect(await restoreBackup(phone)).toBe('failed');

  expect(await readState(phone)).toEqual(expectedState);
  phone.services.keyValueStore.failWrites(() => false);
  expect(await readState(await relaunchPhone(phone))).toEqual(expectedState);
});

test('Delete all data during a restore leaves no secret and no record', async () => {
  const phone = await scenario.startTargetPhone();
  const { importEntries } = phone.library;
  phone.library.importEntries = (entries, writeReferences) =>
    importEntries(entries, async idChanges => {
      await phone.deleteAllData();
      await writeReferences(idChanges);
    });

  await restoreBackup(phone);

  expect(await readState(phone)).toEqual({
    sessions: [],
    runs: [],
    secret: null,
  });
});
