import { ERROR_MESSAGES } from '../errorMessages';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Banner } from './Banner';

export function PhotoPermissionBanner() {
  const { title, message } = ERROR_MESSAGES.photoPermissionDenied;
  useAnnouncement(title);
  return (
    <Banner
      tone="warning"
      icon="image-off-outline"
      title={title}
      message={message}
    />
  );
}
