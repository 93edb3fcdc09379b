import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {createReleaseRoot} from './native/releaseRoot';

const Root = createReleaseRoot();

AppRegistry.registerComponent(appName, () => Root);
