import { Screen } from '../../components/screen/Screen';

export const ResetPasswordScreen = () => <Screen title="reset password">{null}</Screen>;
