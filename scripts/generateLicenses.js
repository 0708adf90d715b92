// Writes the licences of the font and of every shipped package. Run `npm run check:native` first.
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');
const {
  listBundleSources,
  PLATFORMS,
  PROJECT_DIRECTORY,
} = require('./releaseBundles');

/** Joins hard-wrapped lines, so that the text flows on a narrow screen. */
function readLicenseText(filePath) {
  const paragraphs = fs
    .readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs
    .map(paragraph => paragraph.replace(/(\s|[-=]{4,})+/g, ' ').trim())
    .join('\n\n');
}

function readPackageLicense(relativeDirectory) {
  const directory = path.join(PROJECT_DIRECTORY, relativeDirectory);
  const { name, license, author } = JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = fs
    .readdirSync(directory)
    .find(entry => /^licen[sc]e/i.test(entry));
  const notice = [`${license} License`, author?.name ?? author]
    .filter(Boolean)
    .join('\n\n');
  return {
    id: name,
    licenseName: license,
    text: fileName ? readLicenseText(path.join(directory, fileName)) : notice,
  };
}

const packageDirectories = [
  ...Object.keys(dependencies).map(name => `node_modules/${name}`),
  ...PLATFORMS.flatMap(listBundleSources).flatMap(
    source => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(source) ?? [],
  ),
];
const licensesById = new Map(
  [...new Set(packageDirectories)]
    .map(readPackageLicense)
    .map(license => [license.id, license]),
);
const licenses = [
  {
    id: 'Inter',
    licenseName: 'OFL-1.1',
    text: readLicenseText(path.join(PROJECT_DIRECTORY, 'fonts/LICENSE.txt')),
  },
  ...[...licensesById.values()].sort((left, right) =>
    left.id.localeCompare(right.id, 'en'),
  ),
];
fs.writeFileSync(
  path.join(PROJECT_DIRECTORY, 'src/screens/Licenses/licenses.generated.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
