import {useAnnouncement} from '../../features/live/useAnnouncement';
import {AnnouncementBanner} from './AnnouncementBanner';

/** Shows news of the patron's requests and check-in over whatever screen is open. */
export function AnnouncementHost() {
  const {announcement, dismissAnnouncement} = useAnnouncement();

  return announcement ? (
    <AnnouncementBanner
      key={announcement.id}
      announcement={announcement}
      onDismiss={dismissAnnouncement}
    />
  ) : null;
}
