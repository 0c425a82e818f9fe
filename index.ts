import { registerRootComponent } from 'expo';

import { App } from './App';
import { keepForOffline } from './src/services/offlineApp';

registerRootComponent(App);
keepForOffline();
