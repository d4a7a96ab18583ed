import type { ComponentType } from 'react';

import { speech } from '../../src/services/adapters/speech';
import { ControlsDrawer } from '../preview/components/ControlsDrawer';
import { PhoneScreen } from '../preview/components/PhoneScreen';
import { makeCuesAudible } from '../preview/makeCuesAudible';
import { createPreview } from '../preview/preview';
import { createBrowserTones } from './browserTones';
import { emulateFontScale } from './emulateFontScale';
import { createIndexedDbStore } from './indexedDbStore';
import { installScreenReaderStandIns } from './installScreenReaderStandIns';
import { loadFonts } from './loadFonts';
import { pickBrowserFile } from './pickBrowserFile';
import { PHONE_PAGE_QUERY, PREVIEW_READY_EVENT } from './previewWindow';
import { SystemBars } from './SystemBars';
import { Workbench } from './Workbench';

const WIDE_WINDOW_QUERY = '(min-width: 800px)';

/**
 * Selects the page's root component. The workbench shows the phone page in an
 * iframe, so that the app's window, modals and gestures have the phone's size.
 */
export function createBrowserRoot(): ComponentType {
  const isPhonePage = window.location.search === PHONE_PAGE_QUERY;
  const fontsLoaded = loadFonts();
  installScreenReaderStandIns();

  if (isPhonePage) {
    document.body.classList.add('simulated-phone');
  } else {
    const wideWindow = window.matchMedia(WIDE_WINDOW_QUERY);
    wideWindow.addEventListener('change', () => window.location.reload());
    if (wideWindow.matches) {
      document.body.classList.add('workbench');
      return Workbench;
    }
  }

  const preview = createPreview(createIndexedDbStore());
  preview.device.files.setPicker(pickBrowserFile);
  makeCuesAudible(preview, { ...speech, ...createBrowserTones() });
  const setFontScale = emulateFontScale();
  preview.settingsStore.subscribe(({ fontScale }) => setFontScale(fontScale));
  void fontsLoaded.then(preview.start).then(() => {
    window.parent.splitbeatPreview = preview;
    window.parent.dispatchEvent(new Event(PREVIEW_READY_EVENT));
  });

  return function BrowserPhone() {
    return (
      <PhoneScreen preview={preview}>
        {isPhonePage ? (
          <SystemBars preview={preview} />
        ) : (
          <ControlsDrawer preview={preview} pickFile={pickBrowserFile} />
        )}
      </PhoneScreen>
    );
  };
}
