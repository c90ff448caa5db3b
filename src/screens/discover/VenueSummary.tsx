import {StyleSheet, View} from 'react-native';

import type {Venue} from '../../api/types';
import {
  Cover,
  Equalizer,
  Icon,
  ModeTag,
  Text,
  useLayoutMode,
} from '../../components';
import {
  describeVenue,
  type SummaryContext,
} from '../../features/discover/venueSummary';
import {spacing} from '../../theme';

type Props = {venue: Venue; context: SummaryContext; coverSize: number};

/** Offline venues differ in weight, icon and wording as well as in color. */
export function VenueSummary({venue, context, coverSize}: Props) {
  const {status, distance} = describeVenue(venue, context);
  const {isStacked} = useLayoutMode();
  const detailColor = venue.online ? 'textSecondary' : 'textMuted';

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {!isStacked && (
        <Cover id={venue.id} size={coverSize} muted={!venue.online} />
      )}
      <View style={[styles.text, !isStacked && styles.fill]}>
        <Text
          variant="item"
          weight={venue.online ? 'bold' : 'regular'}
          color={venue.online ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={styles.name}>
          {venue.name}
        </Text>
        <View style={styles.statusLine}>
          {venue.online ? (
            <Equalizer paused={context.isStale} />
          ) : (
            <Icon name="clock-outline" size={15} color="textMuted" />
          )}
          <Text
            variant="caption"
            color={detailColor}
            numberOfLines={venue.online ? 1 : 2}
            style={styles.status}>
            {/* A no-break space keeps "10 pm" on one line. */}
            {status.replace(/(\d) /g, '$1\u00a0')}
          </Text>
        </View>
      </View>
      <View style={isStacked ? styles.row : styles.trailing}>
        <ModeTag mode={venue.mode} muted={!venue.online} />
        {distance ? (
          <Text
            variant="caption"
            color={detailColor}
            maxFontSizeMultiplier={1.4}
            tabular>
            {distance}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {gap: 3},
  fill: {flex: 1},
  name: {fontSize: 17, lineHeight: 22},
  statusLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  status: {flexShrink: 1},
  trailing: {alignItems: 'flex-end', gap: 6},
});
