import { Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import { devicePhotoFiles } from './devicePhotoFiles';
import { encodeJpeg } from './encodeJpeg';

/** Large enough to read the print of a serial label, and about 0.5 MB as a JPEG. */
const MAX_PHOTO_EDGE = 2048;

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export type Capture =
  /** `uri` is a temporary file: an upright JPEG without metadata. */
  { status: 'taken'; uri: string } | { status: 'cancelled' | 'denied' | 'unavailable' };

export type Camera = {
  /** Shows the system's prompt if the system still allows one. */
  requestAccess(): Promise<CameraAccess>;
  /** Never prompts. */
  hasAccess(): Promise<boolean>;
  /** Rejects if the camera fails. */
  takePhoto(): Promise<Capture>;
};

const getPermission = () => (Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA);

async function requestAccess(): Promise<CameraAccess> {
  const status = await request(getPermission());
  // iOS reports a camera that Screen Time or a profile restricts as unavailable.
  return status === 'granted' || status === 'unavailable' ? status : 'denied';
}

async function takePhoto(): Promise<Capture> {
  // Without the permission, the picker shows a black preview on iOS and reports `others` on Android.
  const access = await requestAccess();
  if (access !== 'granted') return { status: access };

  const { didCancel, errorCode, errorMessage, assets } = await launchCamera({
    mediaType: 'photo',
    maxWidth: MAX_PHOTO_EDGE,
    maxHeight: MAX_PHOTO_EDGE,
    presentationStyle: 'fullScreen',
  });
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'camera_unavailable') return { status: 'unavailable' };
  const pickedUri = assets?.[0]?.uri;
  if (!pickedUri) throw new Error(`launchCamera returned no photo: ${errorCode}: ${errorMessage}`);

  try {
    // The picker can leave the rotation in EXIF, which the text reader ignores on iOS.
    return { status: 'taken', uri: (await encodeJpeg(pickedUri)).uri };
  } finally {
    devicePhotoFiles.removeTemporaryFile(pickedUri);
  }
}

export const deviceCamera: Camera = {
  requestAccess,
  hasAccess: async () => (await check(getPermission())) === 'granted',
  takePhoto,
};
