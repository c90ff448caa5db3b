import {useIsFocused} from '@react-navigation/native';

import {selectIsForeground} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  return isFocused && isForeground;
}
