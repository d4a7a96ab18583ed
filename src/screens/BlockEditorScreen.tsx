import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { BackButton } from '../components/BackButton';
import { Screen } from '../components/Screen';
import { efforts } from '../constants/efforts';
import { useAppModules } from '../contexts/AppModulesContext';
import type { ScreenProps } from '../contexts/routes';
import { BlockFooter } from '../sessions/components/blockEditor/BlockFooter';
import { EffortPicker } from '../sessions/components/blockEditor/EffortPicker';
import { EndingPicker } from '../sessions/components/blockEditor/EndingPicker';
import { EndingSettings } from '../sessions/components/blockEditor/EndingSettings';
import { MusicSettings } from '../sessions/components/blockEditor/MusicSettings';
import { EditableTitle } from '../sessions/components/EditableTitle';
import { SessionLoader } from '../sessions/components/SessionLoader';
import { useDiscardGuard } from '../components/useDiscardGuard';
import {
  convertDraftToBlock,
  createBlockDraft,
  getDefaultName,
  hasDraftChanges,
} from '../sessions/models/blockDraft';
import type { EndingDraft } from '../sessions/models/endingDraft';
import { validateName } from '../sessions/models/names';
import type { EndRule, Session } from '../sessions/models/session';
import { upsertBlock } from '../sessions/models/sessionEdits';
import { validateEnding } from '../sessions/models/validation';

interface BlockEditorProps {
  blockId: string | null;
  session: Session;
}

function BlockEditor({ blockId, session }: BlockEditorProps): ReactElement {
  const { services, sessions } = useAppModules();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [initialDraft] = useState(() =>
    createBlockDraft(session, blockId ?? services.random.createId()),
  );
  const [draft, setDraft] = useState(initialDraft);
  const leaveAfterSave = useDiscardGuard(hasDraftChanges(draft, initialDraft));
  const block = convertDraftToBlock(draft);
  const nameError = validateName(block.name);
  const endingError = validateEnding(block);

  // On a small phone the ending's value is below the fold, or behind the keyboard.
  const endingOffsetRef = useRef(0);
  const scrollToEnding = useCallback(
    () => scrollRef.current?.scrollTo({ y: endingOffsetRef.current }),
    [scrollRef],
  );

  const changeEnding = useCallback(
    (changes: Partial<EndingDraft>) =>
      setDraft(current => ({
        ...current,
        ending: { ...current.ending, ...changes },
      })),
    [],
  );

  const selectEndRule = useCallback(
    (endRule: EndRule) => {
      changeEnding({ endRule });
      scrollToEnding();
    },
    [changeEnding, scrollToEnding],
  );

  function saveBlock(): void {
    sessions.editSession(session.id, current => upsertBlock(current, block));
    leaveAfterSave();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      leading={<BackButton icon="close" label="Close" />}
      title={blockId === null ? 'New Block' : 'Edit Block'}
      largeTitle={block.name}
      largeTitleContent={
        <EditableTitle
          error={nameError}
          label="Block name"
          onChangeText={name => setDraft(current => ({ ...current, name }))}
          placeholder={getDefaultName(draft)}
          text={draft.name}
        />
      }
      footer={
        <BlockFooter
          block={block}
          error={nameError === null ? endingError : 'The name is too long'}
          onSave={saveBlock}
        />
      }
    >
      <EffortPicker onEdit={setDraft} selectedEffort={draft.effort} />
      <MusicSettings block={block} draft={draft} onEdit={setDraft} />
      <EndingPicker
        onSelect={selectEndRule}
        selectedRule={block.endRule}
        tint={efforts[block.effort].color}
      />
      <View
        onLayout={({ nativeEvent }) => {
          endingOffsetRef.current = nativeEvent.layout.y;
        }}
      >
        <EndingSettings
          block={block}
          ending={draft.ending}
          error={endingError}
          onChange={changeEnding}
          onKeyboardShown={scrollToEnding}
        />
      </View>
    </Screen>
  );
}

export function BlockEditorScreen({
  route,
}: ScreenProps<'BlockEditor'>): ReactElement {
  const { blockId, sessionId } = route.params;
  return (
    <SessionLoader sessionId={sessionId}>
      {session => <BlockEditor blockId={blockId} session={session} />}
    </SessionLoader>
  );
}
