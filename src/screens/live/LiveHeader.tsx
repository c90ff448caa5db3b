import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {LiveSnapshot, MeCheckIn} from '../../api/types';
import {Button, CreditBadge, IconButton, ModeTag, Text} from '../../components';
import {useGetMeQuery} from '../../features/profile/profileApi';
import {spacing} from '../../theme';

/** Below this width, in points at normal font scale, a labelled button would crowd out the name. */
const MIN_WIDTH_FOR_BUTTON_LABEL = 350;

type Props = {
  checkIn: MeCheckIn;
  mode: LiveSnapshot['mode'] | undefined;
  onCheckOut: () => void;
};

export function LiveHeader({checkIn, mode, onCheckOut}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const {data: me} = useGetMeQuery();
  const checkOutLabel = t('live.checkOut.action');

  return (
    <View style={styles.header}>
      <View style={styles.venue}>
        <Text variant="overline" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {t('live.checkedIn')}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {checkIn.venueName}
        </Text>
      </View>
      {mode === 'free' && <ModeTag mode="free" />}
      {mode === 'paid' && me && (
        <CreditBadge
          balance={me.creditBalance}
          onPress={() =>
            navigation.navigate('BuyCredits', {venueId: checkIn.venueId})
          }
        />
      )}
      {width / fontScale < MIN_WIDTH_FOR_BUTTON_LABEL ? (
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

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  venue: {flex: 1},
});
