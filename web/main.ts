import './noEval';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Only a built app has one, and only a secure page can use it.
// It downloads the whole app, which must not hold up the first screen.
if (!__DEV__) setTimeout(() => navigator.serviceWorker?.register('/sw.js').catch(() => {}), 2_000);
