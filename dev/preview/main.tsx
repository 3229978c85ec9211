import { createRoot } from 'react-dom/client';

import { App } from '../../mobile/src/App';
import { reportFontScale } from './browserFontScale';
import { browserPlatform } from './browserPlatform';
import { addFlatListNativeProps } from './flatListNativeProps';
import { SimulatedSafeArea } from './SimulatedSafeArea';
import { SimulatorPanel } from './simulator/SimulatorPanel';

const MAX_PHONE_WIDTH = 600;

reportFontScale();
addFlatListNativeProps();

// An iframe gives the app a phone-sized window, so that modals and window dimensions match it.
createRoot(document.getElementById('root')!).render(
  window.innerWidth > MAX_PHONE_WIDTH ? (
    <div className="desk">
      <iframe className="phone" title="Spokeway" src={window.location.href} />
      <SimulatorPanel />
    </div>
  ) : (
    <SimulatedSafeArea>
      <App platform={browserPlatform} />
    </SimulatedSafeArea>
  ),
);
