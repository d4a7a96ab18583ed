import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { createTestServices } from '../../../dev/testing/testServices';
import { ServicesContext } from '../../contexts/ServicesContext';
import { OverlayHost } from '../OverlayHost';

export function renderComponent(
  element: ReactElement,
  services = createTestServices(),
): void {
  render(element, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>
        <OverlayHost>{children}</OverlayHost>
      </ServicesContext>
    ),
  });
}
