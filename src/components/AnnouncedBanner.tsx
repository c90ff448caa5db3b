import {useEffect} from 'react';

import {Banner, type BannerProps} from './Banner';
import {announceMessage} from './feedback';

/** A banner for the outcome of an action. Phones do not speak an alert role by themselves. */
export function AnnouncedBanner(props: BannerProps) {
  const {title, message} = props;
  useEffect(
    () => announceMessage(message ? `${title}. ${message}` : title),
    [title, message],
  );

  return <Banner {...props} />;
}
