import { useState, type ReactElement } from 'react';

import { useAppModules } from '../../../contexts/AppModulesContext';
import { normalizeName, validateName } from '../../models/names';
import type { Session } from '../../models/session';
import { renameSession } from '../../models/sessionEdits';
import { EditableTitle } from '../EditableTitle';

interface NameInput {
  text: string;
  /** The name before the first keystroke. A blank `text` returns to it. */
  previousName: string;
}

const resolveName = ({ text, previousName }: NameInput): string =>
  normalizeName(text) || previousName;

/** Saves each keystroke that leaves a valid name. */
export function SessionNameField({
  session,
}: {
  session: Session;
}): ReactElement {
  const { sessions } = useAppModules();
  const [typedInput, setTypedInput] = useState<NameInput | null>(null);
  const input = typedInput ?? {
    text: session.name,
    previousName: session.name,
  };

  function changeText(text: string): void {
    const nextInput = { ...input, text };
    setTypedInput(nextInput);
    const name = resolveName(nextInput);
    if (validateName(name) !== null) return;
    sessions.editSession(session.id, current => renameSession(current, name));
  }

  return (
    <EditableTitle
      error={validateName(resolveName(input))}
      label="Session name"
      onChangeText={changeText}
      onEndEditing={() => setTypedInput(null)}
      placeholder={input.previousName}
      text={input.text}
    />
  );
}
