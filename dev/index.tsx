// The development entry. A phone gets the real adapters, and a browser gets stand-ins for what it lacks.
if (process.env.EXPO_OS === 'web') require('./browser/startInBrowser');
else require('./startOnPhone');
