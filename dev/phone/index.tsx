import {AppRegistry, Platform} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {deviceServices} from '../../native/deviceServices';
import {authPersistence} from '../../native/storage';
import type {AppServices} from '../../src/services/types';
import {consoleCrashReporter} from '../consoleCrashReporter';
import {DEFAULT_PORTS, EMULATOR_HOST, getFunctionUrl} from '../emulators/address';
import {connectClients} from '../emulators/connectClients';
import {documentsMediaStore} from './documentsMediaStore';

// An Android virtual device reaches its host's loopback interface at this address.
const host = Platform.OS === 'android' ? '10.0.2.2' : EMULATOR_HOST;

const services: AppServices = {
  ...deviceServices,
  firebase: connectClients(DEFAULT_PORTS, authPersistence, host),
  storefrontUrl: getFunctionUrl(DEFAULT_PORTS, 'storefront', host),
  mediaStore: documentsMediaStore,
  crashReporter: consoleCrashReporter,
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
