import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  Button,
  Card,
  Icon,
  Mark,
  PressableScale,
  Sheet,
  Tag,
  Text,
} from '../../../src/components';
import {spacing} from '../../../src/theme';
import {
  type PaymentOutcome,
  type PaymentRequest,
  registerPaymentSheet,
} from './previewBilling';

const TEST_CARDS = [
  {outcome: 'approved', lastDigits: '4242', description: 'Always approves'},
  {outcome: 'declined', lastDigits: '0002', description: 'Always declines'},
  {outcome: 'pending', lastDigits: '3155', description: 'Approves after 10 s'},
] as const;

/** Stands in for the payment sheet that the App Store or Google Play draws over the app. */
export function PaymentSheet() {
  const [request, setRequest] = useState<PaymentRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const [cardOutcome, setCardOutcome] = useState<PaymentOutcome>('approved');

  useEffect(() => {
    registerPaymentSheet(nextRequest => {
      setRequest(nextRequest);
      setCardOutcome('approved');
      setIsVisible(true);
    });
  }, []);

  if (!request) {
    return null;
  }

  function closeSheet(outcome: PaymentOutcome): void {
    setIsVisible(false);
    request?.respond(outcome);
  }

  const {credits, displayPrice} = request.product;
  return (
    <Sheet
      visible={isVisible}
      onDismiss={() => closeSheet('cancelled')}
      footer={
        <>
          <Button
            label={`Pay ${displayPrice}`}
            onPress={() => closeSheet(cardOutcome)}
          />
          <Button
            variant="ghost"
            label="Cancel"
            onPress={() => closeSheet('cancelled')}
          />
        </>
      }>
      <View style={styles.row}>
        <Mark size={44} />
        <View style={styles.description}>
          <Text role="heading" variant="heading">
            {credits} Jukepin credits
          </Text>
          <Text variant="caption" color="textSecondary">
            No money is charged
          </Text>
        </View>
        <Tag label="Test store" />
      </View>
      <View role="radiogroup" aria-label="Test card" style={styles.cards}>
        {TEST_CARDS.map(({outcome, lastDigits, description}) => {
          const isSelected = outcome === cardOutcome;
          return (
            <PressableScale
              key={outcome}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setCardOutcome(outcome)}>
              <Card tone={isSelected ? 'accent' : undefined} style={styles.row}>
                <Icon name="credit-card-outline" size={24} />
                <View style={styles.description}>
                  <Text variant="item">Test card •••• {lastDigits}</Text>
                  <Text variant="caption" color="textSecondary">
                    {description}
                  </Text>
                </View>
                {isSelected && <Icon name="check-circle" color="accentText" />}
              </Card>
            </PressableScale>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  description: {flex: 1},
  cards: {gap: spacing.sm},
});
