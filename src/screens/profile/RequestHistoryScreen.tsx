import {useRequestHistory} from '../../features/profile/useHistory';
import type {RootStackScreenProps} from '../../navigation/types';
import {requestHistoryKind} from './historyKinds';
import {HistoryScreen} from './HistoryScreen';

export function RequestHistoryScreen({
  navigation,
}: RootStackScreenProps<'RequestHistory'>) {
  const history = useRequestHistory();

  return (
    <HistoryScreen
      kind={requestHistoryKind}
      history={history}
      onBack={() => navigation.goBack()}
    />
  );
}
