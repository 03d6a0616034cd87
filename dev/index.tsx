import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { getLaunchOptions } from './preview/launchOptions';
import { launchPreview } from './preview/launchPreview';
import { DevPanel } from './preview/panel/DevPanel';
import { needsPhoneFrame, PhoneFrame } from './preview/PhoneFrame';

if (needsPhoneFrame()) {
  registerRootComponent(PhoneFrame);
} else {
  const options = getLaunchOptions();
  window.preview = launchPreview(options);
  void window.preview.then((preview) =>
    registerRootComponent(() => (
      <>
        <App services={preview} store={preview.store} />
        {options.hasPanel && window.parent === window && <DevPanel preview={preview} />}
      </>
    )),
  );
}
