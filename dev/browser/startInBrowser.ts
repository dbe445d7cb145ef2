import { registerRootComponent } from 'expo';

// Skia reads CanvasKit when it is imported, so the app is imported after CanvasKit has loaded. Metro
// resolves dynamic imports on demand, so a phone's development bundle contains neither.
void import('./loadCanvasKit')
  .then(({ loadCanvasKit }) => loadCanvasKit())
  .then(() => import('./BrowserApp'))
  .then(({ BrowserApp }) => registerRootComponent(BrowserApp));
