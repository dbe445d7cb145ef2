import { Screen } from '../../components/screen/Screen';

export const GearImportScreen = () => <Screen title="gear import">{null}</Screen>;
