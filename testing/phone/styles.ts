// Stands in for global.css. NativeWind switches itself off under jest, and this switches it on.
import 'react-native-css-interop/dist/runtime/components';

import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(JSON.parse(readFileSync(`node_modules/.cache/phone-styles/${Platform.OS}.json`, 'utf8')));
