import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CheckIn, LiveSnapshot} from '../../api/types';
import {
  Button,
  CreditBadge,
  IconButton,
  ModeTag,
  Text,
  useLayoutMode,
} from '../../components';
import {useGetMeQuery} from '../../features/profile/profileApi';
import {createThemedStyles, radii, spacing} from '../../theme';

type Props = {
  checkIn: CheckIn;
  mode: LiveSnapshot['mode'] | undefined;
  onCheckOut: () => void;
};

export function LiveHeader({checkIn, mode, onCheckOut}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {isNarrow, isStacked} = useLayoutMode();
  const {data: me} = useGetMeQuery();
  const checkOutLabel = t('live.checkOut.action');

  return (
    <View style={styles.header}>
      <View style={styles.venue}>
        <Text variant="overline" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {t('live.checkedIn')}
        </Text>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={isStacked ? 2 : 1}
          maxFontSizeMultiplier={1.2}>
          {checkIn.venueName}
        </Text>
      </View>
      {mode === 'free' && (
        <View style={styles.tagBackdrop}>
          <ModeTag mode="free" />
        </View>
      )}
      {mode === 'paid' && me && (
        <CreditBadge
          balance={me.creditBalance}
          onPress={() =>
            navigation.navigate('BuyCredits', {venueId: checkIn.venueId})
          }
        />
      )}
      {isNarrow ? (
        <IconButton
          icon="logout"
          accessibilityLabel={checkOutLabel}
          onPress={onCheckOut}
        />
      ) : (
        <Button
          label={checkOutLabel}
          variant="secondary"
          size="small"
          onPress={onCheckOut}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  venue: {flex: 1},
  // A tag's tint is translucent, and the screen's tint must not show through it.
  tagBackdrop: {borderRadius: radii.tag, backgroundColor: colors.surface},
}));
