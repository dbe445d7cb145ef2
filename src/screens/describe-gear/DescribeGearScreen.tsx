import { Screen } from '../../components/screen/Screen';

export const DescribeGearScreen = () => <Screen title="describe gear">{null}</Screen>;
