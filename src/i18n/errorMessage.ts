import {isApiError} from '../api/errors';
import {errors} from './en/errors';
import {i18n} from './i18n';

function isTranslatedCode(code: string): code is keyof typeof errors.codes {
  return Object.keys(errors.codes).includes(code);
}

/** The text to show for any thrown value. A raw error never reaches the screen. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) {
    return i18n.t('errors.unexpected');
  }
  if (error.kind !== 'http') {
    return i18n.t(`errors.${error.kind}`);
  }
  if (isTranslatedCode(error.code)) {
    return i18n.t(`errors.codes.${error.code}`);
  }
  const isServerFault = error.status !== null && error.status >= 500;
  return isServerFault || error.message === ''
    ? i18n.t('errors.unexpected')
    : error.message;
}
