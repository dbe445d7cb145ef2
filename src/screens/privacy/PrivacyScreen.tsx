import { Screen } from '../../components/screen/Screen';

export const PrivacyScreen = () => <Screen title="privacy">{null}</Screen>;
