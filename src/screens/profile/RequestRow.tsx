import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RequestRecord} from '../../api/types';
import {Tag, Text, TrackRow, useLayoutMode} from '../../components';
import {spacing, type Tone} from '../../theme';
import {formatPastTime} from '../../utils/format';

export const ARTWORK_SIZE = 44;

const STATUS_TONES: Record<RequestRecord['status'], Tone> = {
  pending: 'accent',
  playing: 'accent',
  played: 'success',
  rejected: 'danger',
};

type Props = {item: RequestRecord; now: number};

export function RequestRow({item: request, now}: Props) {
  const {t} = useTranslation();
  const {isStacked} = useLayoutMode();

  return (
    <View accessible>
      <TrackRow
        track={request.track}
        subtitle={request.venueName}
        artworkSize={ARTWORK_SIZE}
        style={styles.track}
        trailing={
          <View style={isStacked ? styles.stackedStatus : styles.status}>
            <Tag
              label={t(`profile.requests.status.${request.status}`)}
              tone={STATUS_TONES[request.status]}
              solid={request.status === 'playing'}
            />
            <Text
              variant="caption"
              weight="medium"
              color="textMuted"
              maxFontSizeMultiplier={isStacked ? 1.6 : 1.2}
              style={styles.time}>
              {formatPastTime(request.requestedAt, now)}
            </Text>
          </View>
        }
      />
      {request.status === 'rejected' && <RejectionNote request={request} />}
    </View>
  );
}

function RejectionNote({request}: {request: RequestRecord}) {
  const {t} = useTranslation();
  const reason = capitalizeText(
    request.rejectReason || t('profile.requests.defaultReason'),
  );

  return (
    <Text variant="caption" color="danger" style={styles.note}>
      {request.refunded
        ? t('profile.requests.reasonWithRefund', {reason})
        : reason}
    </Text>
  );
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const styles = StyleSheet.create({
  track: {paddingVertical: 10},
  status: {alignItems: 'flex-end', gap: 2},
  stackedStatus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: 2,
  },
  time: {fontSize: 12},
  note: {
    marginStart: ARTWORK_SIZE + spacing.md,
    marginTop: -10,
    marginBottom: 10,
  },
});
