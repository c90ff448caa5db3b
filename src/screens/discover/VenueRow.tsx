import {memo} from 'react';
import {StyleSheet} from 'react-native';

import type {Venue} from '../../api/types';
import {Card, useLayoutMode} from '../../components';
import {
  describeVenue,
  type SummaryContext,
} from '../../features/discover/venueSummary';
import {spacing} from '../../theme';
import {VenueSummary} from './VenueSummary';

export const ROW_COVER_SIZE = 60;
const NARROW_COVER_SIZE = 48;

type Props = {
  venue: Venue;
  context: SummaryContext;
  onPress: (venue: Venue) => void;
};

export const VenueRow = memo(function VenueRow({
  venue,
  context,
  onPress,
}: Props) {
  const coverSize = useLayoutMode().isNarrow
    ? NARROW_COVER_SIZE
    : ROW_COVER_SIZE;
  return (
    <Card
      outlined={!venue.online}
      accessibilityLabel={describeVenue(venue, context).accessibilityLabel}
      onPress={() => onPress(venue)}
      style={styles.row}>
      <VenueSummary venue={venue} context={context} coverSize={coverSize} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {padding: spacing.md, marginBottom: 10},
});
