import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';

import type {Track} from '../../api/types';
import {Artwork, Icon, Text, useReducedMotion} from '../../components';
import {createThemedStyles, radii, spacing} from '../../theme';
import type {Notice} from './queueNotices';

type Props = {track: Track; notice: Notice; isCompact: boolean};

export function QueueSuccess({track, notice, isCompact}: Props) {
  const styles = useStyles();
  const isReducedMotion = useReducedMotion();
  const [badgeScale] = useState(
    () => new Animated.Value(isReducedMotion ? 1 : 0),
  );

  useEffect(() => {
    if (isReducedMotion) {
      return;
    }
    const animation = Animated.spring(badgeScale, {
      toValue: 1,
      bounciness: 14,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [badgeScale, isReducedMotion]);

  return (
    <View style={styles.success}>
      <View style={styles.artwork}>
        <Artwork track={track} size={isCompact ? 96 : 132} />
        <Animated.View
          style={[styles.badge, {transform: [{scale: badgeScale}]}]}>
          <Icon name="check-bold" size={22} color="surfaceRaised" />
        </Animated.View>
      </View>
      <Text role="heading" variant="title" align="center">
        {notice.title}
      </Text>
      <Text
        variant="item"
        align="center"
        numberOfLines={2}
        style={styles.trackTitle}>
        {track.title}
      </Text>
      <Text color="textSecondary" align="center">
        {notice.message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  success: {paddingTop: spacing.sm, paddingBottom: spacing.md},
  artwork: {alignSelf: 'center', marginBottom: spacing.xxl},
  badge: {
    position: 'absolute',
    end: -14,
    bottom: -14,
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.success,
  },
  trackTitle: {marginTop: spacing.sm, marginBottom: 2},
}));
