// The browser entry point: hands stand-ins to the real App. A wide window adds the dev panel and the watch.

import { App } from '@ringbook/phone/App';
import type { Services } from '@ringbook/phone/services/services';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DevPanel } from './DevPanel';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserDevice } from './standIns/browserDevice';
import { browserFiles } from './standIns/browserFiles';
import { browserStorage } from './standIns/browserStorage';
import { localBilling } from './standIns/localBilling';
import { WatchPreview } from './watch/WatchPreview';
import { createWatchSimulator } from './watch/watchSimulator';
import './preview.css';

const WIDE_WINDOW_WIDTH = 1000;

const watchSimulator = createWatchSimulator();
const services: Services = {
  storage: browserStorage,
  watchLink: watchSimulator.phoneLink,
  billing: localBilling,
  files: browserFiles,
  device: browserDevice,
  DatePicker: BrowserDatePicker,
  createId: () => crypto.randomUUID(),
};

function Preview(): ReactNode {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  return (
    <>
      {isWide && <DevPanel />}
      <div className="phone" data-testid="phone">
        <App services={services} />
      </div>
      {isWide && <WatchPreview simulator={watchSimulator} />}
    </>
  );
}

registerRootComponent(Preview);
