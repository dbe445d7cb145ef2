import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../src/app/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { getDevApiUrl } from './getDevApiUrl';

const services = createDeviceServices(
  getDevApiUrl(Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'),
);

registerRootComponent(() => <App services={services} />);
