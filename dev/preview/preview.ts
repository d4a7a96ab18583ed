import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '../../src/utils/getErrorMessage';
import type { KeyValueStore } from '../../src/services/services';
import { createTaskQueue } from '../../src/utils/taskQueue';
import {
  defineRecordFormat,
  type RecordFormat,
} from '../../src/storage/recordFormat';
import { createRecordStorage } from '../../src/storage/recordStorage';
import { catalogSchema, type Catalog } from '../catalog';
import type { TextFile } from '../fakeFileStore';
import { defaultCatalog } from '../samples/defaultCatalog';
import { createSampleData } from '../samples/sampleData';
import { createAppProcess, type AppProcess } from './appProcess';
import { parseCatalog } from './parseCatalog';
import {
  defaultSettings,
  previewSettingsSchema,
  type PreviewSettings,
} from './previewSettings';
import { writeScenarioData, type Scenario } from './scenario';
import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone';

const CLOCK_SAVE_INTERVAL_MS = 1000;
/** A new phone has not asked for any permission. */
const newPhoneSettings: Partial<PreviewSettings> = {
  authorizationStatus: 'notDetermined',
  notificationPermission: 'notDetermined',
};

const catalogFormat = defineRecordFormat(catalogSchema.nullable());
const clockOffsetFormat = defineRecordFormat(z.number());
const settingsFormat = defineRecordFormat(previewSettingsSchema);

interface PreviewState {
  /** Null between a termination and the next launch. */
  appProcess: AppProcess | null;
  catalog: Catalog;
  /** Why the last operation of the preview failed. */
  errorMessage: string | null;
}

/** The operations never reject: a failure sets `errorMessage`. */
export interface Preview extends SimulatedPhone {
  store: StoreApi<PreviewState>;
  /** Launches the app with the stored state, or with the sample data the first time. */
  start(): Promise<void>;
  configure(changes: Partial<PreviewSettings>): void;
  relaunchApp(): Promise<void>;
  /** Erases the phone, then launches the app in `scenario`. */
  installScenario(scenario: Scenario): Promise<void>;
  /** Erases the app's data and authorization, and keeps the music library. */
  reinstallApp(): Promise<void>;
  restoreSampleData(): Promise<void>;
  /** Replaces the music library, and keeps the app's data. */
  loadCatalogFile(file: TextFile): Promise<void>;
}

export function createPreview(keyValueStore: KeyValueStore): Preview {
  const backupUrl = process.env.EXPO_PUBLIC_PREVIEW_BACKUP_URL;
  const phone = createSimulatedPhone(keyValueStore, backupUrl);
  const { clock, music, services, settingsStore, sheetStore } = phone;
  const storage = createRecordStorage(keyValueStore, 'preview');
  const enqueueTask = createTaskQueue();
  const store = createStore<PreviewState>(() => ({
    appProcess: null,
    catalog: defaultCatalog,
    errorMessage: null,
  }));

  const reportFailure = (summary: string) => (error: unknown) =>
    store.setState({ errorMessage: `${summary} ${getErrorMessage(error)}` });

  function setCatalog(catalog: Catalog): void {
    music.setCatalog(catalog);
    store.setState({ catalog });
  }

  /** Terminates the app, runs `changePhone`, and launches the app again. */
  const restartApp = (changePhone?: () => Promise<void>): Promise<void> =>
    enqueueTask(async () => {
      store.getState().appProcess?.terminate();
      store.setState({ appProcess: null, errorMessage: null });
      sheetStore.setState({ sheet: null });
      music.terminatePlayer();
      await changePhone?.();
      settingsStore.setState({ isSuspended: false });
      // The new launch starts with an adapter that tracks no queue.
      await music.stopPlayback();
      const appServices = { ...services, clock: phone.appClock };
      store.setState({
        appProcess: createAppProcess(appServices, settingsStore),
      });
    }).catch(reportFailure('The app could not be launched.'));

  async function writeScenario(scenario: Scenario): Promise<void> {
    await keyValueStore.multiRemove(await keyValueStore.getAllKeys());
    await writeScenarioData(services, scenario);
    await storage.writeRecord(
      'catalog',
      catalogFormat,
      scenario.catalog ?? null,
    );
    setCatalog(scenario.catalog ?? defaultCatalog);
    clock.setNowMs(scenario.nowMs ?? Date.now());
    settingsStore.setState({ ...defaultSettings, ...scenario.settings });
  }

  async function readStoredState(): Promise<void> {
    const settings = await storage.readRecord('settings', settingsFormat);
    if (!settings) {
      return writeScenario({
        ...createSampleData(Date.now()),
        settings: newPhoneSettings,
      });
    }
    const catalog = await storage.readRecord('catalog', catalogFormat);
    const clockOffsetMs = await storage.readRecord(
      'clockOffset',
      clockOffsetFormat,
    );
    setCatalog(catalog ?? defaultCatalog);
    clock.setNowMs(Date.now() + (clockOffsetMs ?? 0));
    settingsStore.setState(settings);
  }

  function saveRecord<Data>(
    key: string,
    format: RecordFormat<Data>,
    data: Data,
  ): void {
    storage
      .writeRecord(key, format, data)
      .catch(reportFailure('The preview could not save its state.'));
  }

  /** Without the offset, a reload after fast playback would move time backward. */
  function saveClockOffset(): void {
    const clockOffsetMs = clock.getNowMs() - Date.now();
    if (Math.abs(clockOffsetMs) > CLOCK_SAVE_INTERVAL_MS)
      saveRecord('clockOffset', clockOffsetFormat, clockOffsetMs);
  }

  function sendBackupFailureSwitch(isFailing: boolean): void {
    fetch(`${backupUrl}/failure`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ isFailing }),
    }).catch(reportFailure('The backup service did not answer.'));
  }

  return {
    ...phone,
    store,

    async start() {
      settingsStore.subscribe((settings, previous) => {
        saveRecord('settings', settingsFormat, settings);
        if (settings.failsBackups !== previous.failsBackups)
          sendBackupFailureSwitch(settings.failsBackups);
      });
      await restartApp(readStoredState);
      setInterval(saveClockOffset, CLOCK_SAVE_INTERVAL_MS);
    },

    configure: changes => settingsStore.setState(changes),
    relaunchApp: () => restartApp(),
    installScenario: scenario => restartApp(() => writeScenario(scenario)),

    reinstallApp: () =>
      restartApp(() =>
        writeScenario({
          catalog: store.getState().catalog,
          settings: newPhoneSettings,
        }),
      ),

    restoreSampleData: () =>
      restartApp(() => writeScenario(createSampleData(Date.now()))),

    async loadCatalogFile({ name, content }) {
      try {
        const catalog = parseCatalog(content);
        await storage.writeRecord('catalog', catalogFormat, catalog);
        await restartApp(async () => setCatalog(catalog));
      } catch (error) {
        reportFailure(`${name} was not loaded.`)(error);
      }
    },
  };
}
