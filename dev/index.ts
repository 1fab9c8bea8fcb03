// Fast Refresh in the browser requires this to be the first import.
import '@expo/metro-runtime';

import { Root } from '@/src/root';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevServices } from '@/dev/dev-services';

const services = createDevServices();
registerRootComponent(() => createElement(Root, { services }));
