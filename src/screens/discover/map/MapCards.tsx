import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {Venue} from '../../../api/types';
import {
  type Action,
  Button,
  Card,
  Divider,
  PressableScale,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../../components';
import {
  describeVenue,
  type SummaryContext,
} from '../../../features/discover/venueSummary';
import {radii, spacing} from '../../../theme';
import type {EmptyStateContent} from '../useEmptyState';
import {VenueSummary} from '../VenueSummary';

const CARD_COVER_SIZE = 54;
const CHOICE_COVER_SIZE = 44;

type PinCardProps = {
  venue: Venue;
  context: SummaryContext;
  onOpen: (venue: Venue) => void;
};

export function PinCard({venue, context, onOpen}: PinCardProps) {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-live="polite"
        aria-label={describeVenue(venue, context).accessibilityLabel}>
        <VenueSummary
          venue={venue}
          context={context}
          coverSize={CARD_COVER_SIZE}
        />
      </View>
      <Button
        variant={venue.online ? 'primary' : 'secondary'}
        label={t(
          venue.online ? 'discover.map.viewVenue' : 'discover.map.viewSchedule',
        )}
        onPress={() => onOpen(venue)}
      />
    </Card>
  );
}

type ChoiceCardProps = {
  title: string;
  action?: Action;
  venues: Venue[];
  context: SummaryContext;
  onSelect: (venue: Venue) => void;
};

/** Lists search matches, or venues whose pins cannot be told apart. */
export function VenueChoiceCard({
  title,
  action,
  venues,
  context,
  onSelect,
}: ChoiceCardProps) {
  return (
    <Card style={styles.choiceCard}>
      <SectionHeader title={title} action={action} />
      <ScrollView keyboardShouldPersistTaps="handled">
        {venues.map((venue, index) => (
          <Fragment key={venue.id}>
            {index > 0 && <Divider />}
            <PressableScale
              aria-label={describeVenue(venue, context).accessibilityLabel}
              onPress={() => onSelect(venue)}
              style={styles.choice}>
              <VenueSummary
                venue={venue}
                context={context}
                coverSize={CHOICE_COVER_SIZE}
              />
            </PressableScale>
          </Fragment>
        ))}
      </ScrollView>
    </Card>
  );
}

export function MessageCard({title, message, action}: EmptyStateContent) {
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.message}>
        <Text role="heading" variant="heading" align="center" numberOfLines={3}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}

export function LoadingCard() {
  return (
    <Card style={styles.card}>
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton
          width={CHOICE_COVER_SIZE}
          height={CHOICE_COVER_SIZE}
          radius={radii.cover}
        />
        <Skeleton width="50%" height={16} />
      </SkeletonGroup>
    </Card>
  );
}

const CARD_STYLE = {
  borderRadius: 22,
  boxShadow: '0 6px 24px rgba(0, 0, 0, 0.18)',
};

const styles = StyleSheet.create({
  card: {...CARD_STYLE, gap: spacing.md, padding: spacing.lg},
  choiceCard: {
    ...CARD_STYLE,
    flexShrink: 1,
    maxHeight: 280,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  choice: {paddingVertical: 10},
  message: {gap: 2, paddingTop: spacing.xs},
  skeleton: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
