import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { useSessionActions } from '../../hooks/useSessionActions';
import type { Session } from '../../models/session';

export function SessionMenuButton({
  onDeleted,
  session,
}: {
  onDeleted: () => void;
  session: Session;
}): ReactElement {
  const navigation = useNavigation();
  const { showSessionMenu } = useSessionActions();
  const openCopy = (sessionId: string): void =>
    navigation.dispatch(StackActions.replace('SessionEditor', { sessionId }));

  return (
    <IconButton
      icon="dots-horizontal"
      label="Session options"
      onPress={() =>
        showSessionMenu(session, {
          onDeleted,
          onDuplicated: openCopy,
        })
      }
    />
  );
}
