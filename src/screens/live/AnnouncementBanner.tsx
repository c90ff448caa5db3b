import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  announceMessage,
  Artwork,
  Cover,
  CREDIT_ICON,
  Icon,
  IconButton,
  Text,
  TextLink,
  triggerHaptic,
} from '../../components';
import type {Announcement} from '../../features/live/announcements';
import {useOfflineRejections} from '../../features/live/useOfflineRejections';
import {type ColorName, createThemedStyles, radii, spacing} from '../../theme';
import {describeAnnouncement} from './describeAnnouncement';
import {FadeIn} from './FadeIn';

const ARTWORK_SIZE = 48;
const MAX_FONT_SCALE = 1.5;

const TITLE_COLORS: Record<Announcement['kind'], ColorName> = {
  playing: 'accentText',
  played: 'success',
  rejected: 'danger',
  venueOffline: 'text',
  checkInExpired: 'text',
};

type Props = {announcement: Announcement; onDismiss: () => void};

export function AnnouncementBanner({announcement, onDismiss}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {kind} = announcement;
  const offlineRejections = useOfflineRejections(
    announcement.kind === 'venueOffline' ? announcement.venueId : null,
  );
  const {title, message, refund} = describeAnnouncement(
    t,
    announcement,
    offlineRejections,
  );
  const swipeUp = Gesture.Fling()
    .withTestId('announcement-swipe')
    .direction(Directions.UP)
    .runOnJS(true)
    .onStart(onDismiss);

  useEffect(() => {
    announceMessage([title, message, refund].filter(Boolean).join('\n'));
  }, [message, refund, title]);

  useEffect(() => {
    if (kind === 'playing' || kind === 'rejected') {
      void triggerHaptic(kind === 'playing' ? 'success' : 'error');
    }
  }, [kind]);

  return (
    <FadeIn
      offset={-spacing.xxxl}
      style={[styles.position, {top: insets.top + spacing.xs}]}>
      <GestureDetector gesture={swipeUp}>
        <View collapsable={false} style={styles.banner}>
          {'requests' in announcement ? (
            <Artwork
              track={announcement.requests[0].track}
              size={ARTWORK_SIZE}
            />
          ) : (
            <Cover
              id={announcement.venueId}
              size={ARTWORK_SIZE}
              muted={kind === 'venueOffline'}
            />
          )}
          <View style={styles.content}>
            <View accessible role="alert">
              <Text
                variant="item"
                color={TITLE_COLORS[kind]}
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {title}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {message}
              </Text>
              {refund && (
                <View style={styles.refund}>
                  <Icon name={CREDIT_ICON} size={15} color="credit" />
                  <Text
                    variant="caption"
                    color="credit"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {refund}
                  </Text>
                </View>
              )}
            </View>
            {announcement.kind === 'checkInExpired' && (
              <TextLink
                label={t('live.checkInExpired.action')}
                onPress={() => {
                  onDismiss();
                  navigation.navigate('Venue', {venueId: announcement.venueId});
                }}
                style={styles.action}
              />
            )}
          </View>
          <IconButton
            plain
            icon="close"
            accessibilityLabel={t('common.dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        </View>
      </GestureDetector>
    </FadeIn>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  position: {position: 'absolute', left: 10, right: 10},
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 12px 32px -6px ${colors.scrim}`,
  },
  content: {flex: 1},
  refund: {flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: 2},
  // Negative margins keep the 44-point targets from inflating the banner.
  action: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  dismiss: {margin: -spacing.sm},
}));
