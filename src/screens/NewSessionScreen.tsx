import type { ReactElement } from 'react';

import { BackButton } from '../components/BackButton';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../contexts/routes';
import { useServices } from '../contexts/ServicesContext';
import { TemplateCard } from '../sessions/templates/components/TemplateCard';
import { templateIds, templates } from '../sessions/templates/models/templates';
import { useAddSession } from './useAddSession';

export function NewSessionScreen({
  navigation,
}: ScreenProps<'NewSession'>): ReactElement {
  const { files } = useServices();
  const { addEmptySession } = useAddSession();

  async function pickPlan(): Promise<void> {
    const fileUri = await files.pickFile();
    if (fileUri !== null) navigation.navigate('Import', { fileUri });
  }

  return (
    <Screen
      largeTitle="New session"
      leading={<BackButton icon="close" label="Close" />}
      trailing={
        <Button
          isCompact
          aria-label="Import a plan"
          icon="tray-arrow-down"
          label="Import"
          onPress={pickPlan}
          variant="glass"
        />
      }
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
        onPress={addEmptySession}
        variant="secondary"
      />
    </Screen>
  );
}
