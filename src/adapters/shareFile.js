import { Platform } from 'react-native';
import Share from 'react-native-share';
import { toFileUrl } from './fileUrls';

/** Returns 'completed', 'cancelled' or 'unknown'. `path` must lie in the cache directory. */
export async function shareFile({ path, mimeType, subject }) {
  const { success, message } = await Share.open({
    url: toFileUrl(path),
    type: mimeType,
    subject,
    failOnCancel: false,
  });
  if (Platform.OS === 'android') {
    // A cancel and most completed shares both give success=false. A success with
    // a message only names the chosen app, before anything has been sent.
    return success && !message ? 'completed' : 'unknown';
  }
  return success ? 'completed' : 'cancelled';
}
