import type { ReactElement } from 'react';

import { BackButton } from '../components/BackButton';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { useAppModules } from '../contexts/AppModulesContext';
import type { ScreenProps } from '../contexts/routes';
import { TemplateCard } from '../sessions/templates/components/TemplateCard';
import { templateIds, templates } from '../sessions/templates/models/templates';
import { createEditorAction } from './newSessionActions';

export function NewSessionScreen({
  navigation,
}: ScreenProps<'NewSession'>): ReactElement {
  const { sessions } = useAppModules();

  function startFromScratch(): void {
    navigation.dispatch(createEditorAction(sessions.createDraft()));
  }

  return (
    <Screen
      largeTitle="New session"
      leading={<BackButton icon="close" label="Close" />}
    >
      {templateIds.map(templateId => (
        <TemplateCard
          key={templateId}
          onPress={() => navigation.navigate('Template', { templateId })}
          template={templates[templateId]}
        />
      ))}
      <Button
        icon="plus"
        label="Start from scratch"
        onPress={startFromScratch}
        variant="secondary"
      />
    </Screen>
  );
}
