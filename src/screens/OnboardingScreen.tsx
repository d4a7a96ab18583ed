import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { useIsLargeText } from '../components/useIsLargeText';
import { colors } from '../constants/theme';
import { useAppModules } from '../contexts/AppModulesContext';
import { AccessSteps } from '../library/access/AccessSteps';
import { DeniedAccessActions } from '../library/access/DeniedAccessActions';
import { Introduction } from '../library/access/Introduction';
import { OnboardingGlow } from '../library/access/OnboardingGlow';
import type { ScreenProps } from '../contexts/routes';
import { SampleBlocks } from '../sessions/components/SampleBlocks';

/** The navigator removes this screen as soon as access is allowed. */
export function OnboardingScreen({
  navigation,
}: ScreenProps<'Onboarding'>): ReactElement {
  const { musicAccess } = useAppModules();
  const isLargeText = useIsLargeText();
  const isDenied = useStore(
    musicAccess.store,
    state => state.authorization === 'denied',
  );

  if (isDenied) {
    return (
      <Screen
        background={<OnboardingGlow color={colors.warning} />}
        leading={null}
        footer={
          <DeniedAccessActions onSkip={() => navigation.replace('Sessions')} />
        }
      >
        <AccessSteps />
      </Screen>
    );
  }

  return (
    <Screen
      background={<OnboardingGlow color={colors.accent} />}
      leading={null}
      footer={
        <Button
          label="Allow library access"
          onPress={musicAccess.requestAuthorization}
        />
      }
    >
      {!isLargeText && <SampleBlocks />}
      <Introduction />
    </Screen>
  );
}
