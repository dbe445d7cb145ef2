import { Screen } from '../../components/screen/Screen';

export const InsuranceReportScreen = () => <Screen title="insurance report">{null}</Screen>;
