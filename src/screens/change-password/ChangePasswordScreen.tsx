import { Screen } from '../../components/screen/Screen';

export const ChangePasswordScreen = () => <Screen title="change password">{null}</Screen>;
