import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

export const loadCanvasKit = (): Promise<void> =>
  LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
