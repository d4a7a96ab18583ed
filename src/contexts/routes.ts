import type { StackScreenProps } from '@react-navigation/stack';

import type { TemplateId } from '../sessions/templates/models/templates';

export type RootStackParamList = {
  Onboarding: undefined;
  Sessions: undefined;
  NewSession: undefined;
  Template: { templateId: TemplateId };
  Import: { fileUri: string };
  SessionEditor: { sessionId: string };
  /** A null `blockId` adds a block. */
  BlockEditor: { sessionId: string; blockId: string | null };
  /** Open it with `useLibraryPicker`, which also delivers the selection. */
  LibraryPicker: undefined;
  Preview: { sessionId: string };
  NowPlaying: undefined;
  Summary: { runId: string };
  History: undefined;
  Settings: undefined;
  HiddenTracks: undefined;
  Diagnostics: undefined;
  Backups: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
