import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, StyleSheet} from 'react-native';

import {Banner, OfflineBanner, Screen} from '../../components';
import {useProfile} from '../../features/profile/useProfile';
import {getErrorMessage} from '../../i18n';
import type {TabScreenProps} from '../../navigation/types';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing, useTheme} from '../../theme';
import {AccountSection} from './AccountSection';
import {HistorySection} from './HistorySection';
import {purchaseHistoryKind, requestHistoryKind} from './historyKinds';
import {ProfileSummary, ProfileSummarySkeleton} from './ProfileSummary';

export function ProfileScreen({navigation}: TabScreenProps<'Profile'>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const {me, error, requests, purchases, isRefreshing, refreshProfile} =
    useProfile();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshProfile}
            tintColor={colors.textMuted}
          />
        }>
        {isOffline && <OfflineBanner message={t('profile.offlineMessage')} />}
        {!isOffline && error !== undefined && (
          <Banner
            tone="danger"
            title={t('profile.loadFailed')}
            message={getErrorMessage(error)}
            action={{label: t('common.retry'), onPress: refreshProfile}}
          />
        )}
        {me && (
          <ProfileSummary
            me={me}
            isBuyDisabled={isOffline}
            onBuyCredits={() =>
              navigation.navigate('BuyCredits', {venueId: me.checkIn?.venueId})
            }
          />
        )}
        {!me && error === undefined && <ProfileSummarySkeleton />}
        <HistorySection
          kind={requestHistoryKind}
          history={requests}
          onSeeAll={() => navigation.navigate('RequestHistory')}
        />
        <HistorySection
          kind={purchaseHistoryKind}
          history={purchases}
          onSeeAll={() => navigation.navigate('PurchaseHistory')}
        />
        <AccountSection me={me} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
