import type { Preview } from '../preview/preview';

/** The page that shows only the phone's screen, with its status bar and insets. */
export const PHONE_PAGE_QUERY = '?phone';

/** Dispatched on the top-level window once its `splitbeatPreview` is set. */
export const PREVIEW_READY_EVENT = 'previewready';

declare global {
  interface Window {
    /** How the workbench and the Playwright tests reach the simulated phone. */
    splitbeatPreview?: Preview;
  }
}
