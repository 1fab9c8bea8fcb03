import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createProductionServices } from '@/src/lib/production-services';
import { Root } from '@/src/root';

const services = createProductionServices();
registerRootComponent(() => createElement(Root, { services }));
