import CameraIcon from 'lucide-react-native/icons/camera';
import { Button } from '../../components/button/Button';
import { ButtonRow } from '../../components/button-row/ButtonRow';
import { OpenSettingsButton } from '../../components/serial-scan/OpenSettingsButton';
import { getShootItemId } from '../../features/records/naturalIds';
import type { ShootItem } from '../../features/records/types';
import { isCameraUnusable } from '../../hooks/usePhotoScan';
import { useRecords } from '../../hooks/useRecords';
import type { VerificationFlow } from './useVerification';

const OVERRIDE_LABEL = 'Override with a reason';

type Props = { item: ShootItem; flow: VerificationFlow; hasSerial: boolean; onOverride(): void };

/** A high-value item needs a photo, so the override appears only after one, or when none can be taken. */
export const VerifyActions = ({ item, flow, hasSerial, onOverride }: Props) => {
  const { outcome, cameraProblem, activity, photoUri } = flow;
  const otherGear = outcome?.kind === 'otherGear' ? outcome.gear : undefined;
  const otherItem = useRecords(
    (records) => otherGear && records.get('shootItem', getShootItemId(item.shootId, otherGear.id)),
  );
  const cameraButtonProps = {
    label: photoUri ? 'Retake' : 'Take photo',
    icon: CameraIcon,
    isBusy: activity === 'capturing',
    disabled: activity === 'reading',
    onPress: flow.takePhoto,
  };

  if (isCameraUnusable(cameraProblem)) {
    return (
      <>
        <Button label={OVERRIDE_LABEL} variant="primary" onPress={onOverride} />
        {cameraProblem === 'denied' && <OpenSettingsButton />}
      </>
    );
  }

  // These outcomes pack the item by themselves, so they stay on screen only if saving failed.
  if (outcome?.kind === 'match' || outcome?.kind === 'noSerial')
    return <Button label="Pack it" variant="primary" disabled={item.packed} onPress={flow.packPhoto} />;

  if (otherGear && !otherItem?.packed) {
    return (
      <>
        <Button
          label={otherItem ? 'Pack that one' : 'Add and pack that one'}
          variant="primary"
          onPress={() => flow.packOtherGear(otherGear)}
        />
        <ButtonRow>
          <Button {...cameraButtonProps} />
          {hasSerial ? (
            <Button label="Override" accessibilityLabel={OVERRIDE_LABEL} onPress={onOverride} />
          ) : (
            <Button label="Use this photo" onPress={flow.packPhoto} />
          )}
        </ButtonRow>
      </>
    );
  }

  return (
    <>
      <Button {...cameraButtonProps} variant="primary" />
      {outcome && !hasSerial && <Button label="Use this photo" onPress={flow.packPhoto} />}
      {(outcome ? hasSerial : cameraProblem === 'failed') && (
        <Button label={OVERRIDE_LABEL} onPress={onOverride} />
      )}
    </>
  );
};
