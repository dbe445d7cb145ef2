import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { View } from 'react-native';
import { Button } from '../../components/button/Button';
import { DateTimeField } from '../../components/date-time-field/DateTimeField';
import { useServices } from '../../hooks/useServices';

/** `value` is a yyyy-MM-dd date, which is the same day in every time zone. */
type Props = { value: string | null; error?: string; onChange(value: string | null): void };

export const PurchaseDateField = ({ value, error, onChange }: Props) => {
  const { getTime } = useServices();
  const setDate = (date: Date | number) => onChange(formatISO(date, { representation: 'date' }));
  if (value === null)
    return <Button label="Add purchase date" icon={CalendarPlus} onPress={() => setDate(getTime())} />;
  return (
    <View>
      <DateTimeField
        label="Purchased"
        modes={['date']}
        value={parseISO(value)}
        error={error}
        onChange={setDate}
      />
      <Button label="Remove date" variant="link" onPress={() => onChange(null)} />
    </View>
  );
};
