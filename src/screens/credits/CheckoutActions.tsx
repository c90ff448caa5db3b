import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components';
import type {BuyCredits} from '../../features/credits/useBuyCredits';
import {spacing} from '../../theme';
import {CheckoutNotice} from './CheckoutNotice';

type Props = {buyCredits: BuyCredits};

export function CheckoutActions({buyCredits}: Props) {
  const {t} = useTranslation();
  const {checkout, isBusy, isOffline, restorePurchases} = buyCredits;
  const isRestoring = checkout.status === 'restoring';

  return (
    <View style={styles.actions}>
      <CheckoutNotice
        checkout={checkout}
        isOffline={isOffline}
        isStoreUnavailable={buyCredits.isStoreUnavailable}
      />
      <MainAction buyCredits={buyCredits} />
      <Button
        variant="ghost"
        label={t(`credits.actions.${isRestoring ? 'restoring' : 'restore'}`)}
        loading={isRestoring}
        disabled={isOffline || (isBusy && !isRestoring)}
        onPress={restorePurchases}
      />
    </View>
  );
}

function MainAction({buyCredits}: Props) {
  const {t} = useTranslation();
  const {checkout, isBusy, isOffline, selectedOffer} = buyCredits;

  if (checkout.status === 'paying' || checkout.status === 'verifying') {
    return (
      <Button
        loading
        label={t(`credits.actions.${checkout.status}`)}
        onPress={buyCredits.buySelectedPack}
      />
    );
  }
  if (checkout.status === 'undelivered') {
    return (
      <Button
        label={t('credits.actions.retryDelivery')}
        disabled={isOffline}
        onPress={buyCredits.retryDelivery}
      />
    );
  }
  if (buyCredits.isStoreUnavailable && !isOffline) {
    return (
      <Button
        variant="secondary"
        label={t('common.retry')}
        loading={buyCredits.isFetching}
        onPress={buyCredits.refetch}
      />
    );
  }

  const label = selectedOffer
    ? t('credits.actions.buy', {
        count: selectedOffer.credits,
        price: selectedOffer.displayPrice,
      })
    : t('credits.title');
  return (
    <Button
      label={label}
      disabled={!selectedOffer || isOffline || isBusy}
      onPress={buyCredits.buySelectedPack}
    />
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.xs, marginBottom: -spacing.sm},
});
