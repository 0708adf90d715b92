/** The layout for timesheets whose client has no template, and the start of a new one. */
export const STANDARD_TEMPLATE = {
  title: 'Stundenzettel',
  headerLogoUri: null,
  footerText: '',
  accentColor: '#183D72',
  showMaterials: true,
  showDistance: true,
  showBreak: true,
  backgroundImageUri: null,
  // Maps a field key to { x, y, w, h } in percent of the background image.
  fieldPositions: {},
  // Distance between two worker rows, in percent of the background image's height.
  workerRowSpacing: 3,
};
