import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia reads CanvasKit when it is imported, so the app is imported after CanvasKit has loaded.
void LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` })
  .then(() => import('./BrowserApp'))
  .then(({ BrowserApp }) => registerRootComponent(BrowserApp));
