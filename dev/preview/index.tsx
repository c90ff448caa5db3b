import './styles.css';

import {registerRootComponent} from 'expo';
import {useFonts} from 'expo-font';
import {Dimensions, useWindowDimensions} from 'react-native';

import {fonts} from '../../src/theme';
import {batchColorSchemeChanges} from './colorScheme';
import {emulateFontScale} from './fontScale';
import {FramedPhone} from './FramedPhone';
import {Phone} from './Phone';
import {isInsideFrame, previewSettings} from './settings';

const MIN_FRAMED_WINDOW_WIDTH = 760;

// On a phone the native projects bundle these files.
const FONT_FILES = {
  [fonts.regular]: require('../../assets/fonts/Figtree-Regular.ttf'),
  [fonts.medium]: require('../../assets/fonts/Figtree-Medium.ttf'),
  [fonts.semiBold]: require('../../assets/fonts/Figtree-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Figtree-Bold.ttf'),
  [fonts.extraBold]: require('../../assets/fonts/Figtree-ExtraBold.ttf'),
  [fonts.black]: require('../../assets/fonts/Figtree-Black.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

// The app animates on the native driver, and react-native-web warns that it has none.
const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (!String(values[0]).includes('`useNativeDriver` is not supported')) {
    printWarning(...values);
  }
};

function isPhoneWindow(width: number): boolean {
  return isInsideFrame || width < MIN_FRAMED_WINDOW_WIDTH;
}

batchColorSchemeChanges();
if (isPhoneWindow(Dimensions.get('window').width)) {
  emulateFontScale(previewSettings.get().fontScale);
}

function Preview() {
  const [areFontsLoaded] = useFonts(FONT_FILES);
  const {width} = useWindowDimensions();

  if (!areFontsLoaded) {
    return null;
  }
  return isPhoneWindow(width) ? <Phone /> : <FramedPhone />;
}

registerRootComponent(Preview);
