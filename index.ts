import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createProductionServices } from './src/services/adapters/productionServices';

const services = createProductionServices();

registerRootComponent(() => createElement(App, { services }));
