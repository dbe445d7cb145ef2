import type { Camera, CameraAccess } from '../../src/services/photos/camera';
import type { PhotoServices } from '../../src/services/photos/photoServices';
import { browserPhotoFiles } from './browserPhotoFiles';
import { getStandInSetting } from './standInSettings';

function getAccess(): CameraAccess {
  const setting = getStandInSetting('camera');
  return setting === 'denied' || setting === 'unavailable' ? setting : 'granted';
}

/** Returns a JPEG data URI of a camera's base plate with `text` on its label. */
function drawLabel(text: string): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#2b2d30';
  context.fillRect(0, 0, 800, 600);
  context.translate(400, 300);
  context.rotate(-0.04);
  context.fillStyle = '#121314';
  context.fillRect(-300, -150, 600, 300);
  Object.assign(context, { fillStyle: '#e4e4e0', font: '44px monospace', textAlign: 'center' });
  const lines = text.split('\n');
  lines.forEach((line, index) => context.fillText(line, 0, 14 + 56 * (index - (lines.length - 1) / 2), 560));
  return canvas.toDataURL('image/jpeg', 0.7);
}

/** docs/photos.md lists the settings. */
export function createBrowserPhotoServices(): PhotoServices {
  let labelText = '';

  const takePhoto: Camera['takePhoto'] = async () => {
    const access = getAccess();
    if (access !== 'granted') return { status: access };
    if (getStandInSetting('camera') === 'fail') throw new Error('standIn.camera is "fail"');
    if (getStandInSetting('camera') === 'cancel') return { status: 'cancelled' };
    const text =
      getStandInSetting('labelText') ?? prompt('A phone opens its camera. What does the label say?');
    if (text === null) return { status: 'cancelled' };
    labelText = text;
    return { status: 'taken', uri: getStandInSetting('photo') ?? drawLabel(text) };
  };

  async function readText(): Promise<string> {
    if (getStandInSetting('textReader') === 'fail') throw new Error('standIn.textReader is "fail"');
    return getStandInSetting('textReader') === 'hang' ? new Promise(() => undefined) : labelText;
  }

  return {
    camera: {
      requestAccess: async () => getAccess(),
      hasAccess: async () => getAccess() === 'granted',
      takePhoto,
    },
    textReader: { readText },
    photoFiles: browserPhotoFiles,
  };
}
