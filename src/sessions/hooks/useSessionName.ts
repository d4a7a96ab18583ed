import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useAppModules } from '../../contexts/AppModulesContext';
import { normalizeName, validateName } from '../models/names';
import type { Session } from '../models/session';
import { renameSession } from '../models/sessionEdits';

interface SessionNameInput {
  error: string | null;
  text: string;
  changeText(text: string): void;
  /** Leaves the screen without asking about an invalid name. */
  leaveScreen(): void;
  /** Saves the typed name if it is valid. A blank one leaves the name as it is. */
  saveName(): void;
}

/**
 * Leaving the screen or the app also saves a valid name, because neither
 * blurs the field first. With an invalid name, leaving the screen asks.
 */
export function useSessionName(session: Session): SessionNameInput {
  const navigation = useNavigation();
  const { services, sessions } = useAppModules();
  const [typedText, setTypedText] = useState<string | null>(null);
  const name = normalizeName(typedText ?? '') || session.name;
  const error = validateName(name);
  const leaveScreen = useDiscardGuard(
    error !== null,
    `The new name can’t be saved, so this session stays “${session.name}”.`,
  );

  function saveName(): void {
    if (typedText === null || error !== null) return;
    sessions.editSession(session.id, current => renameSession(current, name));
    setTypedText(null);
  }

  const saveNameOnLeave = useEffectEvent(saveName);
  useEffect(() => {
    const unsubscribers = [
      navigation.addListener('beforeRemove', () => saveNameOnLeave()),
      navigation.addListener('blur', () => saveNameOnLeave()),
      services.lifecycle.subscribe(() => saveNameOnLeave()),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [navigation, services]);

  return {
    changeText: setTypedText,
    error,
    leaveScreen,
    saveName,
    text: typedText ?? session.name,
  };
}
