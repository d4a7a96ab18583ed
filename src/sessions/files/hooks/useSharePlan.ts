import { useCallback } from 'react';

import { useMenu } from '../../../components/useMenu';
import { useAppModules } from '../../../contexts/AppModulesContext';
import type { LibraryLookup } from '../../../library/models/track';
import type { Session } from '../../models/session';
import { isSessionValid } from '../../models/validation';
import { formatPlanText } from '../models/planText';
import { serializeSessionFile } from '../models/serializeSessionFile';
import { createFileName } from '../models/sessionFile';

type SendPlan = (session: Session, lookup: LibraryLookup) => Promise<void>;

/** Returns a function that asks whether to share a session as a file or as text. */
export function useSharePlan(): (sessionId: string) => void {
  const { library, reportError, services, sessions, toasts } = useAppModules();
  const showMenu = useMenu();

  return useCallback(
    sessionId => {
      const { files, shareSheet } = services;
      const sendText: SendPlan = (session, lookup) =>
        shareSheet.shareText(formatPlanText(session, lookup));
      const sendFile: SendPlan = async (session, lookup) =>
        shareSheet.shareSessionFile(
          await files.writeTextFile(
            createFileName(session.name),
            serializeSessionFile(session, lookup),
          ),
        );

      async function sharePlan(sendPlan: SendPlan): Promise<void> {
        await library.waitForCache();
        const session = await sessions.getSession(sessionId);
        if (!session) return;
        const { lookup } = library.store.getState();
        if (!isSessionValid(session, lookup)) {
          return toasts.showToast({
            kind: 'error',
            text: 'This plan’s songs haven’t loaded from your library yet.',
          });
        }
        await sendPlan(session, lookup).catch((error: unknown) =>
          reportError('Couldn’t share this plan.', error),
        );
      }

      showMenu({
        title: 'Share plan',
        items: [
          {
            icon: 'file-music-outline',
            label: 'As a Splitbeat file',
            onPress: () => sharePlan(sendFile),
          },
          {
            icon: 'text-long',
            label: 'As text',
            onPress: () => sharePlan(sendText),
          },
        ],
      });
    },
    [library, reportError, services, sessions, showMenu, toasts],
  );
}
