import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import {App} from '../../App';
import {PaymentSheet} from './billing/PaymentSheet';
import {previewServices} from './services';
import {SystemBars} from './SystemBars';

const MIN_NOTCHED_PHONE_HEIGHT = 740;
const NOTCHED_INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const HOME_BUTTON_INSETS = {top: 20, right: 0, bottom: 0, left: 0};

/** The app with its stand-ins, filling the window, under a phone's system bars. */
export function Phone() {
  const {width, height} = useWindowDimensions();
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const insets =
    height < MIN_NOTCHED_PHONE_HEIGHT ? HOME_BUTTON_INSETS : NOTCHED_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <App services={previewServices} />
        <PaymentSheet />
        <SystemBars />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
