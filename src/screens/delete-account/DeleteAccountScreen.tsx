import { Screen } from '../../components/screen/Screen';

export const DeleteAccountScreen = () => <Screen title="delete account">{null}</Screen>;
