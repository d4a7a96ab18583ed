import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { getButton } from './editorSteps';

async function answerPrompt(refusesAuthorization: boolean) {
  const services = createTestServices();
  services.music.configure({
    authorizationStatus: 'notDetermined',
    refusesAuthorization,
  });
  await renderApp({ services, sessions: [createTestSession([{}])] });
  await pressButton('Allow library access');
  return services;
}

test('allowing access leads to Sessions', async () => {
  await answerPrompt(false);

  expect(
    await screen.findByRole('button', { name: 'Run Tuesday Tempo' }),
  ).toBeEnabled();
});

test('acceptance check 1: a denial shows the steps to enable access, and Run is unavailable', async () => {
  await answerPrompt(true);

  expect(screen.getByText('Turn on Media & Apple Music')).toBeOnTheScreen();
  expect(getButton('Retry')).toBeEnabled();

  await pressButton('Continue without music');

  expect(getButton('Run Tuesday Tempo')).toBeDisabled();
  expect(screen.getByText('No library access')).toBeOnTheScreen();
});

test('Open Settings opens the system settings', async () => {
  const { systemLinks } = await answerPrompt(true);

  await pressButton('Open Settings');

  expect(systemLinks.openedLinks).toEqual(['appSettings']);
});

test('Retry says so when access is still denied', async () => {
  await answerPrompt(true);

  await pressButton('Retry');

  expect(screen.getByText('Library access is still off')).toBeOnTheScreen();
});

test('Retry leads to Sessions once access is allowed', async () => {
  const { music } = await answerPrompt(true);
  music.configure({ refusesAuthorization: false });

  await pressButton('Retry');

  expect(
    await screen.findByRole('heading', { name: 'Sessions' }),
  ).toBeOnTheScreen();
});

test('returning from the system settings with access needs no tap', async () => {
  const { lifecycle, music } = await answerPrompt(true);
  await act(async () => lifecycle.setForeground(false));
  music.configure({ authorizationStatus: 'authorized' });

  await act(async () => lifecycle.setForeground(true));

  expect(
    await screen.findByRole('heading', { name: 'Sessions' }),
  ).toBeOnTheScreen();
});
