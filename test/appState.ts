import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

export function installFakeAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') {
      listeners.add(listener);
    }
    return {remove: () => void listeners.delete(listener)};
  };
}

export function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => listeners.forEach(listener => listener(status)));
}
