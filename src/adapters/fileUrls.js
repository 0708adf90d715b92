export function toFileUrl(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toFilePath(fileUrl) {
  return decodeURIComponent(fileUrl.replace(/^file:\/\//, ''));
}

export function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}
