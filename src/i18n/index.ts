export {getErrorMessage} from './errorMessage';
export {i18n} from './i18n';
