import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon, Text} from '../../components';
import {spacing} from '../../theme';

const TERMS = [
  {key: 'refund', icon: 'backup-restore'},
  {key: 'expiry', icon: 'infinity'},
] as const;

export function CreditTerms() {
  const {t} = useTranslation();

  return (
    <View style={styles.terms}>
      {TERMS.map(({key, icon}) => (
        <View key={key} style={styles.term}>
          <Icon name={icon} size={16} color="credit" />
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {t(`credits.terms.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: {alignSelf: 'center', maxWidth: '100%', gap: 6},
  term: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flexShrink: 1},
});
