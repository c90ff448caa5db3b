import {useTranslation} from 'react-i18next';

import type {LiveSnapshot} from '../../api/types';
import {Text} from '../../components';
import {useServerTime} from '../../features/live/useServerTime';
import {estimateNextOwnRequest} from '../../features/live/waitEstimates';
import {formatApproximateWait} from '../../utils/format';

/** Rows further down start below the visible part of the list. */
const LAST_VISIBLE_POSITION = 3;

export function OwnWaitHint({snapshot}: {snapshot: LiveSnapshot}) {
  const {t} = useTranslation();
  const estimate = estimateNextOwnRequest(snapshot, useServerTime());

  if (!estimate || estimate.position <= LAST_VISIBLE_POSITION) {
    return null;
  }
  return (
    <Text
      variant="caption"
      color="accentText"
      align="center"
      maxFontSizeMultiplier={1.4}>
      {t('live.upNext.ownPosition', {
        position: t('browse.sheet.position', {
          count: estimate.position,
          ordinal: true,
        }),
        wait: formatApproximateWait(estimate.waitSec),
      })}
    </Text>
  );
}
