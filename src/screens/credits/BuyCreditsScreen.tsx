import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
} from '../../components';
import {
  type BuyCredits,
  useBuyCredits,
} from '../../features/credits/useBuyCredits';
import type {RootStackScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {BalanceSummary} from './BalanceSummary';
import {CheckoutActions} from './CheckoutActions';
import {CheckoutNotice} from './CheckoutNotice';
import {COIN_COLOR} from './Coin';
import {CreditTerms} from './CreditTerms';
import {PackList, PackListSkeleton} from './PackList';
import {PurchaseSuccess} from './PurchaseSuccess';

const SUCCESS_DISPLAY_MS = 2000;

export function BuyCreditsScreen({
  navigation,
  route,
}: RootStackScreenProps<'BuyCredits'>) {
  const {t} = useTranslation();
  const buyCredits = useBuyCredits(route.params?.venueId);
  const {checkout, isOffline, isStoreUnavailable, loadError} = buyCredits;
  const hasSucceeded = checkout.status === 'succeeded';
  const closeScreen = useCallback(() => navigation.goBack(), [navigation]);

  useFocusEffect(
    useCallback(() => {
      if (hasSucceeded) {
        const timer = setTimeout(closeScreen, SUCCESS_DISPLAY_MS);
        return () => clearTimeout(timer);
      }
    }, [closeScreen, hasSucceeded]),
  );

  const footer = hasSucceeded ? (
    <Button label={t('credits.actions.done')} onPress={closeScreen} />
  ) : (
    !loadError && (
      <>
        <CheckoutNotice
          checkout={checkout}
          isOffline={isOffline}
          isStoreUnavailable={isStoreUnavailable}
        />
        <CheckoutActions buyCredits={buyCredits} />
      </>
    )
  );

  return (
    <Screen edges={['top', 'bottom']} tint={COIN_COLOR} footer={footer}>
      <ScreenHeader
        title={t('credits.title')}
        backIcon="close"
        onBack={closeScreen}
      />
      <BuyCreditsContent buyCredits={buyCredits} />
    </Screen>
  );
}

function BuyCreditsContent({buyCredits}: {buyCredits: BuyCredits}) {
  const {t} = useTranslation();
  const {balance, checkout, isOffline, loadError, offers} = buyCredits;

  if (checkout.status === 'succeeded') {
    return (
      <PurchaseSuccess
        credits={checkout.credits}
        balance={buyCredits.isBalanceCurrent ? balance : undefined}
      />
    );
  }
  if (loadError && isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('credits.notices.offline.title')}
        message={t('credits.notices.offline.message')}
      />
    );
  }
  if (loadError) {
    return <ErrorState error={loadError} onRetry={buyCredits.refetch} />;
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {balance !== undefined && <BalanceSummary balance={balance} />}
      {offers ? (
        <PackList
          offers={offers}
          selectedId={buyCredits.selectedOffer?.id}
          disabled={buyCredits.isBusy || checkout.status === 'undelivered'}
          onSelect={buyCredits.selectPack}
        />
      ) : (
        <PackListSkeleton />
      )}
      <CreditTerms />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
});
