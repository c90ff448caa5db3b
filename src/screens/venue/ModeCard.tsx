import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Venue} from '../../api/types';
import {Card, Coin, Icon, Text} from '../../components';
import {spacing} from '../../theme';

export function ModeCard({mode}: Pick<Venue, 'mode'>) {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      {mode === 'free' ? (
        <Icon name="music-circle" size={34} color="success" />
      ) : (
        <Coin size={30} />
      )}
      <View accessible style={styles.text}>
        <Text weight="bold">{t(`venue.mode.${mode}Title`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`venue.mode.${mode}Message`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
