import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useConfirmation } from '../../components/useConfirmation';
import { useMenu, type MenuItem } from '../../components/useMenu';
import { useAppModules } from '../../contexts/AppModulesContext';
import { quoteName } from '../../formatting/quoteName';
import { useSharePlan } from '../files/hooks/useSharePlan';
import type { Session } from '../models/session';
import {
  formatInvalidBlockCount,
  type SessionSummary,
} from '../models/sessionSummary';

type NamedSession = Pick<Session, 'id' | 'name'>;

interface SessionMenuOptions {
  /** Listed before Share plan, Duplicate and Delete. */
  leadingItems?: MenuItem[];
  onDeleted?: () => void;
  onDuplicated?: (copyId: string) => void;
}

interface SessionActions {
  openSession(sessionId: string): void;
  /** Asks first. Resolves to whether the session was deleted. */
  deleteSession(session: NamedSession): Promise<boolean>;
  showSessionMenu(session: NamedSession, options: SessionMenuOptions): void;
  /** Also offers Preview and Pin. */
  showCardMenu(summary: SessionSummary): void;
}

export function useSessionActions(): SessionActions {
  const navigation = useNavigation();
  const { sessions, toasts } = useAppModules();
  const requestConfirmation = useConfirmation();
  const showMenu = useMenu();
  const sharePlan = useSharePlan();

  return useMemo(() => {
    function openSession(sessionId: string): void {
      navigation.navigate('SessionEditor', { sessionId });
    }

    async function duplicateSession(
      sessionId: string,
    ): Promise<Session | null> {
      const copy = await sessions.duplicateSession(sessionId);
      if (copy) {
        toasts.showToast({
          kind: 'success',
          text: `Created ${quoteName(copy.name)}`,
        });
      }
      return copy;
    }

    async function deleteSession({ id, name }: NamedSession): Promise<boolean> {
      const isConfirmed = await requestConfirmation({
        title: `Delete “${name}”?`,
        message: 'This can’t be undone. Its past runs stay in History.',
        confirmLabel: 'Delete session',
        isDestructive: true,
      });
      return isConfirmed && sessions.deleteSession(id);
    }

    function getIncompleteReason(sessionId: string): string | undefined {
      const summary = sessions.store
        .getState()
        .summaries.find(({ id }) => id === sessionId);
      if (summary?.isValid) return undefined;
      return (
        (summary && formatInvalidBlockCount(summary)) ?? 'Add a block first'
      );
    }

    function showSessionMenu(
      session: NamedSession,
      { leadingItems = [], onDeleted, onDuplicated }: SessionMenuOptions,
    ): void {
      showMenu({
        title: session.name,
        items: [
          ...leadingItems,
          {
            icon: 'export-variant',
            label: 'Share plan',
            disabledReason: getIncompleteReason(session.id),
            onPress: () => sharePlan(session.id),
          },
          {
            icon: 'content-copy',
            label: 'Duplicate',
            async onPress() {
              const copy = await duplicateSession(session.id);
              if (copy) onDuplicated?.(copy.id);
            },
          },
          {
            icon: 'trash-can-outline',
            label: 'Delete',
            isDestructive: true,
            async onPress() {
              if (await deleteSession(session)) onDeleted?.();
            },
          },
        ],
      });
    }

    return {
      deleteSession,
      openSession,
      showSessionMenu,
      showCardMenu(summary) {
        const previewItem: MenuItem = {
          icon: 'eye-outline',
          label: 'Preview',
          disabledReason: getIncompleteReason(summary.id),
          onPress: () =>
            navigation.navigate('Preview', { sessionId: summary.id }),
        };
        const pinItem: MenuItem = {
          icon: summary.isPinned ? 'pin-off-outline' : 'pin-outline',
          label: summary.isPinned ? 'Unpin' : 'Pin',
          onPress: () => sessions.setPinned(summary.id, !summary.isPinned),
        };
        showSessionMenu(summary, { leadingItems: [previewItem, pinItem] });
      },
    };
  }, [navigation, requestConfirmation, sessions, sharePlan, showMenu, toasts]);
}
