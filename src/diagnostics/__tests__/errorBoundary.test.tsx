import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestServices } from '../../../dev/testing/testServices';
import { AppModulesContext } from '../../contexts/AppModulesContext';
import { ServicesContext } from '../../contexts/ServicesContext';
import { ErrorBoundary } from '../components/ErrorBoundary';

function FailingContent({ fault }: { fault: { isActive: boolean } }) {
  if (fault.isActive) throw new Error('block is undefined');
  return <Text>Content</Text>;
}

async function renderFailingContent() {
  const fault = { isActive: true };
  const services = createTestServices();
  const modules = await startTestModules(services);
  // React prints each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  render(
    <ServicesContext value={services}>
      <AppModulesContext value={modules}>
        <ErrorBoundary>
          <FailingContent fault={fault} />
        </ErrorBoundary>
      </AppModulesContext>
    </ServicesContext>,
  );
  consoleError.mockRestore();
  return { fault, services };
}

test('exports the logged render error from the recovery screen', async () => {
  const { services } = await renderFailingContent();

  await pressButton('Export diagnostics');

  await waitFor(() => expect(services.shareSheet.sharedItems).toHaveLength(1));
  const [{ content }] = services.shareSheet.sharedItems;
  expect(JSON.parse(content).events.at(-1)).toMatchObject({
    kind: 'error',
    context: {
      error: 'block is undefined',
      componentStack: expect.stringContaining('errorBoundary.test.tsx'),
    },
  });
});

test('renders the content again on Retry', async () => {
  const { fault } = await renderFailingContent();
  fault.isActive = false;

  await pressButton('Retry');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
