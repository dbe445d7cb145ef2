import { formatISO } from 'date-fns/formatISO';
import Download from 'lucide-react-native/icons/download';
import { useRef } from 'react';
import { createDataExport } from '../../features/account/createDataExport';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { LinkRow } from '../link-row/LinkRow';
import { showErrorToast } from '../toast/toast';

/** The file holds lockbox codes, so it takes the same unlock check as showing one. */
export const ExportDataRow = () => {
  const { deviceLock, files, getTime } = useServices();
  const { store } = useAccount();
  const isExporting = useRef(false);

  async function shareExport() {
    const { user, cleanRunCount, lastSyncedAt } = store.state.getState();
    if (lastSyncedAt === null)
      return showErrorToast("Your account isn't on this phone yet. Connect and try again.");
    if (!(await deviceLock.requestUnlock('Unlock to export your data'))) return;
    const now = new Date(getTime());
    await files.shareText({
      fileName: `kitcall-data-${formatISO(now, { representation: 'date' })}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(createDataExport(store.records, { ...user, cleanRunCount }, now), null, 2),
    });
  }

  async function exportData() {
    if (isExporting.current) return;
    isExporting.current = true;
    await shareExport().catch(() => showErrorToast("Couldn't export your data. Try again."));
    isExporting.current = false;
  }

  return (
    <LinkRow
      icon={Download}
      title="Export my data"
      detail="JSON, with lockbox codes, no photos"
      onPress={exportData}
    />
  );
};
