import {usePurchaseHistory} from '../../features/profile/useHistory';
import type {RootStackScreenProps} from '../../navigation/types';
import {purchaseHistoryKind} from './historyKinds';
import {HistoryScreen} from './HistoryScreen';

export function PurchaseHistoryScreen({
  navigation,
}: RootStackScreenProps<'PurchaseHistory'>) {
  const history = usePurchaseHistory();

  return (
    <HistoryScreen
      kind={purchaseHistoryKind}
      history={history}
      onBack={() => navigation.goBack()}
    />
  );
}
