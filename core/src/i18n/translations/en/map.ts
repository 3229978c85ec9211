export const map = {
  missingTokenTitle: 'The map is not set up',
  missingTokenMessage: 'This build of the app has no Mapbox access token.',
  improveMap: 'Improve this map',
};
