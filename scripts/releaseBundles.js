const fs = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/native');

function getBundlePath(platform) {
  return path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
}

/** Returns the files in a built bundle, relative to the project. */
function listBundleSources(platform) {
  const { sources } = JSON.parse(
    fs.readFileSync(`${getBundlePath(platform)}.map`, 'utf8'),
  );
  return sources.map(source =>
    source.replace(PROJECT_DIRECTORY, '').replace(/^\//, ''),
  );
}

module.exports = {
  getBundlePath,
  listBundleSources,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
};
