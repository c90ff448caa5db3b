import {useFocusEffect} from '@react-navigation/native';
import {type ReactNode, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {
  Button,
  COIN_COLOR,
  ErrorState,
  OfflineState,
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
import {CreditTerms} from './CreditTerms';
import {PackList, PackListSkeleton} from './PackList';
import {PurchaseSuccess} from './PurchaseSuccess';

const SUCCESS_DISPLAY_MS = 2000;

/** Above this scale, a pinned notice and its buttons would cover a small screen. */
const MAX_PINNED_FONT_SCALE = 1.3;

export function BuyCreditsScreen({
  navigation,
  route,
}: RootStackScreenProps<'BuyCredits'>) {
  const {t} = useTranslation();
  const buyCredits = useBuyCredits(route.params?.venueId);
  const {checkout, loadError} = buyCredits;
  const areActionsPinned =
    useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;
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

  const actions = <CheckoutActions buyCredits={buyCredits} />;
  const footer = hasSucceeded ? (
    <Button label={t('credits.actions.done')} onPress={closeScreen} />
  ) : (
    !loadError && areActionsPinned && actions
  );

  return (
    <Screen edges={['top', 'bottom']} tint={COIN_COLOR} footer={footer}>
      <ScreenHeader
        title={t('credits.title')}
        backIcon="close"
        onBack={closeScreen}
      />
      <BuyCreditsContent
        buyCredits={buyCredits}
        inlineActions={!areActionsPinned && actions}
      />
    </Screen>
  );
}

type ContentProps = {buyCredits: BuyCredits; inlineActions: ReactNode};

function BuyCreditsContent({buyCredits, inlineActions}: ContentProps) {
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
    return <OfflineState message={t('credits.notices.offline.message')} />;
  }
  if (loadError) {
    return (
      <ErrorState
        title={t('credits.packs.loadFailed')}
        error={loadError}
        onRetry={buyCredits.refetch}
      />
    );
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
      {inlineActions}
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
