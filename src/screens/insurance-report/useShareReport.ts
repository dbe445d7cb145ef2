import { formatISO } from 'date-fns/formatISO';
import { useRef, useState } from 'react';
import { useConfirm } from '../../components/confirm-dialog/ConfirmProvider';
import { showErrorToast } from '../../components/toast/toast';
import type { LatestPhoto } from '../../features/insurance-report/latestPhotos';
import {
  renderInsuranceReport,
  type ReportPhoto,
} from '../../features/insurance-report/renderInsuranceReport';
import type { Progress } from '../../features/tasks/Task';
import { formatCount } from '../../features/text/text';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { usePhotoDataUriReader } from '../../hooks/usePhotoDataUriReader';
import { useServices } from '../../hooks/useServices';

/** Loads the photos, renders the PDF and opens the share sheet. Leaving the screen cancels it. */
export function useShareReport() {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { files, dates, getTime } = useServices();
  const { records } = useAccount().store;
  const ownerEmail = useAccountState((state) => state.user.email);
  const money = useMoneyFormatter();
  const readPhotoDataUri = usePhotoDataUriReader();
  const [step, setStep] = useState<{ label: string; progress?: Progress }>();
  const isRunning = useRef(false);

  /** One at a time, because each is decoded at full size. */
  async function loadPhotos(latestPhotos: readonly LatestPhoto[]): Promise<ReportPhoto[]> {
    const photos: ReportPhoto[] = [];
    for (const photo of latestPhotos) {
      if (!navigation.isFocused()) break;
      setStep({
        label: 'Loading photos',
        progress: { doneCount: photos.length, totalCount: latestPhotos.length },
      });
      photos.push({ ...photo, dataUri: await readPhotoDataUri(photo.path) });
    }
    return photos;
  }

  async function confirmUnavailablePhotos(photos: ReportPhoto[]): Promise<boolean> {
    const unavailableCount = photos.filter((photo) => photo.dataUri === null).length;
    if (unavailableCount === 0) return true;
    return confirm({
      title: `${formatCount(unavailableCount, 'photo')} couldn't be loaded`,
      message: "Photos that aren't on this phone need a connection.",
      confirmLabel: 'Share anyway',
      variant: 'caution',
    });
  }

  async function shareReport(latestPhotos: readonly LatestPhoto[]) {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const photos = await loadPhotos(latestPhotos);
      if (!navigation.isFocused() || !(await confirmUnavailablePhotos(photos))) return;
      setStep({ label: 'Making the PDF' });
      const createdAt = new Date(getTime());
      await files.sharePdf({
        fileName: `kitcall-insurance-report-${formatISO(createdAt, { representation: 'date' })}.pdf`,
        html: renderInsuranceReport(records, {
          ownerEmail,
          createdAt,
          photos,
          money,
          formatDate: dates.formatDate,
        }),
      });
    } catch {
      showErrorToast("Couldn't make the PDF. Your phone may be out of space.");
    } finally {
      isRunning.current = false;
      setStep(undefined);
    }
  }

  return { step, shareReport };
}
