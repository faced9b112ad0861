import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { registerWidgetTask } from '@/features/system-integration/registerWidgetTask';

import { devServices } from './devServices';

function DevApp(): ReactElement {
  return <App services={devServices} />;
}

registerRootComponent(DevApp);
registerWidgetTask(devServices);
