import 'react-native-get-random-values';
import '../global.css';

import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { createKeyValueStorage } from '../src/services/native/keyValueStorage';
import { registerBackgroundHandlers } from '../src/services/native/registerBackgroundHandlers';
import { createDevRoot } from './createDevRoot';

registerBackgroundHandlers();

const DevRoot = createDevRoot(createNativeServices(), createKeyValueStorage('dev'));

AppRegistry.registerComponent(appName, () => DevRoot);
