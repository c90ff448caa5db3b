import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../../components';
import {signedOut} from '../../features/auth/sessionSlice';
import {useAppDispatch} from '../../store/hooks';

type Props = {
  visible: boolean;
  /** The venue whose check-in will end. Offline, the server cannot be told to end it. */
  venueName: string | undefined;
  onDismiss: () => void;
};

export function LogOutSheet({visible, venueName, onDismiss}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <ConfirmSheet
      visible={visible}
      icon="logout"
      title={t('profile.logOut.title')}
      message={
        venueName === undefined
          ? t('profile.logOut.message')
          : t('profile.logOut.messageCheckedIn', {venue: venueName})
      }
      confirmLabel={t('profile.logOut.label')}
      onConfirm={() => dispatch(signedOut({reason: 'logged_out'}))}
      onDismiss={onDismiss}
    />
  );
}
