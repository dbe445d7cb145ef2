import { Screen } from '../../components/screen/Screen';

export const CalendarImportScreen = () => <Screen title="calendar import">{null}</Screen>;
