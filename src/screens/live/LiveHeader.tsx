import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {LiveSnapshot, MeCheckIn} from '../../api/types';
import {
  Button,
  CreditBadge,
  IconButton,
  ModeTag,
  Text,
  useLayoutMode,
} from '../../components';
import {useGetMeQuery} from '../../features/profile/profileApi';
import {spacing} from '../../theme';

type Props = {
  checkIn: MeCheckIn;
  mode: LiveSnapshot['mode'] | undefined;
  onCheckOut: () => void;
};

export function LiveHeader({checkIn, mode, onCheckOut}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isNarrow} = useLayoutMode();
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
          numberOfLines={isNarrow ? 2 : 1}
          maxFontSizeMultiplier={1.2}>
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
