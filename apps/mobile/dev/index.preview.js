import '../global.css';

import { registerRootComponent } from 'expo';

import { createBrowserServices } from './browser/createBrowserServices';
import { createScreenshotDevice } from './browser/screenshotDevice';
import { createLocalStorage } from './browser/storage';
import { createDevRoot } from './createDevRoot';

if (window.location.search === '?screenshots') {
  window.createScreenshotDevice = createScreenshotDevice;
} else {
  createBrowserServices().then((services) =>
    registerRootComponent(createDevRoot(services, createLocalStorage('dev'))),
  );
}
