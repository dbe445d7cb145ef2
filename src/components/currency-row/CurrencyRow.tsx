import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { getCurrencyName } from '../../features/settings/currencies';
import { joinDetails } from '../../features/text/text';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { LinkRow } from '../link-row/LinkRow';
import { CurrencySheet } from './CurrencySheet';

/** Shows the account's currency and opens the sheet that changes it. */
export const CurrencyRow = () => {
  const { currency } = useMoneyFormatter();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <LinkRow
        icon={Banknote}
        title="Currency"
        detail={joinDetails(currency, getCurrencyName(currency))}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <CurrencySheet currency={currency} onClose={() => setIsChoosing(false)} />}
    </>
  );
};
