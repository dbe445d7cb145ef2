import { FactRow } from '../../components/fact-row/FactRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { useAccountState } from '../../hooks/useAccount';
import { useRecords } from '../../hooks/useRecords';

export const DeletionSummary = () => {
  const email = useAccountState((state) => state.user.email);
  const countsByLabel = useRecords((records) => ({
    Shoots: records.list('shoot').length,
    Kits: records.list('kit').length,
    Gear: records.list('gearItem').length,
  }));
  return (
    <>
      <SectionTitle title="In this account" />
      {email !== null && <FactRow label="Email" value={email} />}
      {Object.entries(countsByLabel).map(([label, count]) => (
        <FactRow key={label} label={label} value={String(count)} />
      ))}
    </>
  );
};
