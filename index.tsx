import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { registerWidgetTask } from '@/features/system-integration/registerWidgetTask';
import { deviceServices } from '@/platform/device/deviceServices';

function ReleaseApp(): ReactElement {
  return <App services={deviceServices} />;
}

registerRootComponent(ReleaseApp);
registerWidgetTask(deviceServices);
