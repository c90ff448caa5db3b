import {getErrorMessage, i18n} from '../../i18n';
import {formatDistance} from '../../utils/format';
import type {CheckInProblem} from './checkIn';
import {CHECK_IN_RADIUS_M, formatOutOfRangeDistance} from './proximity';

export function describeProblem(
  problem: CheckInProblem,
  venueName: string,
): {title: string; message: string} {
  switch (problem.kind) {
    case 'tooFar':
      return {
        title: i18n.t('venue.problem.tooFarTitle', {
          distance: formatOutOfRangeDistance(problem.distanceM),
        }),
        message: i18n.t('venue.problem.tooFarMessage', {
          radius: formatDistance(CHECK_IN_RADIUS_M),
          name: venueName,
        }),
      };
    case 'request':
      return {
        title: i18n.t('venue.problem.requestTitle'),
        message: getErrorMessage(problem.error),
      };
    default:
      return {
        title: i18n.t(`venue.problem.${problem.kind}Title`),
        message: i18n.t(`venue.problem.${problem.kind}Message`),
      };
  }
}
