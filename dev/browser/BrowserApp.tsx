import { App } from '../../src/app/App';
import { getDevApiUrl } from '../getDevApiUrl';
import { createBrowserServices } from './createBrowserServices';
import { getStandInSetting } from './standInSettings';

const services = createBrowserServices(getStandInSetting('apiUrl') ?? getDevApiUrl(location.hostname));

export const BrowserApp = () => <App services={services} />;
