import CameraOff from 'lucide-react-native/icons/camera-off';
import { AppText } from '../../components/app-text/AppText';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { PhotoImage } from '../../components/photo-image/PhotoImage';
import { Verdict } from '../../components/verdict/Verdict';
import { Viewfinder } from '../../components/viewfinder/Viewfinder';
import type { GearCategory } from '../../features/records/types';
import type { CameraProblem } from '../../hooks/usePhotoScan';

export const CAMERA_PROBLEMS = {
  denied: {
    title: 'No camera access',
    message: 'Allow camera access in Settings, or pack this item with a reason.',
  },
  unavailable: { title: 'No camera found', message: 'This device has no camera that Kitcall can use.' },
  failed: {
    title: 'Camera failed',
    message: "The camera didn't return a photo. Try again, or pack with a reason.",
  },
};

type Props = { photoUri?: string; cameraProblem?: CameraProblem; category: GearCategory };

/** Takes the height that the result leaves, so that the result stays in view on a small phone. */
export const PhotoFrame = ({ photoUri, cameraProblem, category }: Props) => {
  if (photoUri) {
    return (
      <Viewfinder className="min-h-24 grow">
        <PhotoImage uri={photoUri} label="Your photo of the label" />
      </Viewfinder>
    );
  }
  if (cameraProblem && cameraProblem !== 'cancelled')
    return <Verdict icon={CameraOff} tone="warning" {...CAMERA_PROBLEMS[cameraProblem]} />;
  return (
    <Viewfinder className="grow items-center justify-center gap-4 p-5">
      <CategoryIcon category={category} size={96} />
      <AppText tone="muted" className="text-center">
        {cameraProblem === 'cancelled' ? 'No photo was taken.' : 'Get close and avoid glare.'}
      </AppText>
    </Viewfinder>
  );
};
