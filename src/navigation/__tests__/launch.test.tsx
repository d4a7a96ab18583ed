import { render, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { App } from '../../App';

test('shows the launch screen until the stored data is read', () => {
  const services = createTestServices();
  jest
    .spyOn(services.keyValueStore, 'getItem')
    .mockReturnValue(new Promise(() => undefined));

  render(<App services={services} />);

  expect(screen.getByLabelText('Opening Splitbeat')).toBeOnTheScreen();
});

test('opens on Sessions with library access', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Sessions' })).toBeOnTheScreen();
});

test('stored sessions stay reachable after library access is revoked', async () => {
  const { services, relaunch } = await renderApp({
    sessions: [createTestSession([{}])],
  });
  services.music.configure({ authorizationStatus: 'denied' });
  await relaunch();

  await userEvent.press(
    screen.getByRole('button', { name: 'Continue without music' }),
  );

  expect(await screen.findByText('Tuesday Tempo')).toBeOnTheScreen();
});
