import CameraIcon from 'lucide-react-native/icons/camera';
import { View } from 'react-native';
import { listSerialCandidates } from '../../features/verify/serialCandidates';
import type { usePhotoScan } from '../../hooks/usePhotoScan';
import { AppText } from '../app-text/AppText';
import { Button } from '../button/Button';
import { Notice } from '../notice/Notice';
import { PhotoImage } from '../photo-image/PhotoImage';
import { OpenSettingsButton } from '../serial-scan/OpenSettingsButton';
import { ReadingIndicator } from '../serial-scan/ReadingIndicator';
import { SerialChoices } from '../serial-scan/SerialChoices';
import { Sheet } from '../sheet/Sheet';

const PROBLEM_MESSAGES = {
  denied: 'Camera access is off. Allow it in Settings, or type the serial.',
  unavailable: 'This device has no camera that Kitcall can use. Type the serial instead.',
  failed: "The camera didn't work. Try again, or type the serial.",
};

type Props = { photoScan: ReturnType<typeof usePhotoScan>; onChoose(serial: string): void; onClose(): void };

const ScanResult = ({ text, onChoose }: { text: string | null } & Pick<Props, 'onChoose'>) => {
  if (text === null) return <Notice message="Couldn't read this photo. Retake it, or type the serial." />;
  const candidates = listSerialCandidates(text);
  if (candidates.length === 0)
    return <Notice message="No serial found. Move closer and avoid glare, or type it." />;
  return (
    <>
      <AppText tone="muted">Pick the serial, then check it against the label.</AppText>
      <SerialChoices candidates={candidates} onChoose={onChoose} />
    </>
  );
};

export const ScanSerialSheet = ({ photoScan, onChoose, onClose }: Props) => {
  const { activity, cameraProblem, photoUri, scan, startScan } = photoScan;
  const retakeButton = cameraProblem !== 'unavailable' && (
    <Button
      label={photoUri ? 'Retake' : 'Try again'}
      icon={CameraIcon}
      disabled={activity !== 'idle'}
      onPress={startScan}
    />
  );
  return (
    <Sheet
      title="Scan the serial"
      actions={cameraProblem === 'denied' ? <OpenSettingsButton /> : retakeButton}
      onClose={onClose}
    >
      {photoUri ? (
        <View className="h-40 bg-surface">
          <PhotoImage uri={photoUri} label="Your photo of the label" />
        </View>
      ) : null}
      {cameraProblem && cameraProblem !== 'cancelled' && <Notice message={PROBLEM_MESSAGES[cameraProblem]} />}
      {activity === 'reading' && <ReadingIndicator />}
      {scan && <ScanResult text={scan.text} onChoose={onChoose} />}
    </Sheet>
  );
};
