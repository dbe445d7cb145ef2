// The development entry. A phone gets the real adapters, and a browser gets stand-ins for what it lacks.
// Metro resolves the dynamic import on demand, so a phone never bundles Skia's browser engine.
if (process.env.EXPO_OS === 'web') void import('./browser/startInBrowser');
else require('./startOnPhone');
