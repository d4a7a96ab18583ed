import { useState, type ReactElement } from 'react';

import { Button } from '../components/Button';
import { FloatingPanel } from '../components/FloatingPanel';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { useIsLargeText } from '../components/useIsLargeText';
import { useIsShortScreen } from '../components/useIsShortScreen';
import type { ScreenProps } from '../contexts/routes';
import { useLibraryLookup } from '../library/hooks/useLibraryLookup';
import { validateBlock } from '../sessions/models/validation';
import { TemplateMusicForm } from '../sessions/templates/components/TemplateMusicForm';
import { TemplateOverview } from '../sessions/templates/components/TemplateOverview';
import {
  applyTemplate,
  type TemplateMusic,
} from '../sessions/templates/models/templateMusic';
import { templates } from '../sessions/templates/models/templates';
import { useAddSession } from './useAddSession';

export function TemplateScreen({
  route,
}: ScreenProps<'Template'>): ReactElement {
  const { addSession } = useAddSession();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  // With little room, the overview would push the choices out of view.
  const isOverviewLast = isLargeText || isShortScreen;
  const lookup = useLibraryLookup();
  const [music, setMusic] = useState<TemplateMusic>({});
  const template = templates[route.params.templateId];
  const content = applyTemplate(template, music);
  const isValid = content.blocks.every(
    block => validateBlock(block, lookup) === null,
  );
  const overview = <TemplateOverview template={template} />;

  return (
    <Screen
      largeTitle={template.name}
      footer={
        <FloatingPanel>
          <Button
            isDisabled={!isValid}
            label="Create session"
            onPress={() => addSession(content)}
          />
        </FloatingPanel>
      }
    >
      {!isOverviewLast && overview}
      <SectionTitle title="Add your music" />
      <TemplateMusicForm
        music={music}
        onChoose={(part, source) =>
          setMusic(current => ({ ...current, [part]: source }))
        }
        template={template}
      />
      {isOverviewLast && overview}
    </Screen>
  );
}
