import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/App';
import { createDeviceServices } from './src/services/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server address when the app is built');

const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
