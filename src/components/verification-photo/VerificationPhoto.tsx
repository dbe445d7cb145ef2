import ImageIcon from 'lucide-react-native/icons/image';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState } from 'react';
import { View } from 'react-native';
import { useStoredPhoto } from '../../hooks/useStoredPhoto';
import { Icon } from '../icon/Icon';
import { ListRow } from '../list-row/ListRow';
import { PhotoImage } from '../photo-image/PhotoImage';
import { Sheet } from '../sheet/Sheet';

type Props = { photoPath: string; label: string };

function describePhoto({ uri, isWaiting }: ReturnType<typeof useStoredPhoto>): string {
  if (uri === undefined) return 'Loading the photo';
  if (uri === null) return "Photo hasn't arrived yet";
  return isWaiting ? 'Photo waiting to upload' : 'Photo taken while packing';
}

/** A row with the photo's thumbnail, or a placeholder until the photo has arrived. A tap enlarges it. */
export const VerificationPhoto = ({ photoPath, label }: Props) => {
  const photo = useStoredPhoto(photoPath);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { uri } = photo;
  const imageLabel = `Photo of ${label}`;

  return (
    <>
      <ListRow
        title={label}
        detail={describePhoto(photo)}
        leading={
          <View
            className={`h-[72px] w-24 items-center justify-center border-2 border-outline bg-surface ${uri ? '' : 'border-dashed'}`}
          >
            {uri ? (
              <PhotoImage uri={uri} label={imageLabel} fit="cover" />
            ) : (
              <Icon source={ImageIcon} tone="muted" />
            )}
          </View>
        }
        trailing={uri ? <Icon source={Maximize} tone="muted" /> : undefined}
        onPress={uri ? () => setIsEnlarged(true) : undefined}
      />
      {isEnlarged && uri ? (
        <Sheet title={label} onClose={() => setIsEnlarged(false)}>
          <View className="aspect-square bg-surface">
            <PhotoImage uri={uri} label={imageLabel} />
          </View>
        </Sheet>
      ) : null}
    </>
  );
};
