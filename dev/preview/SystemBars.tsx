import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, Text} from '../../src/components';
import {createThemedStyles, radii} from '../../src/theme';
import {usePreviewSettings} from './settings';

/** Draws the status bar and the home indicator, to show what the insets keep clear. */
export function SystemBars() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isOnline} = usePreviewSettings();
  const hasNotch = insets.bottom > 0;

  return (
    <View aria-hidden style={styles.overlay}>
      <View
        style={[
          styles.statusBar,
          {height: insets.top},
          hasNotch && styles.notchedStatusBar,
        ]}>
        <Text variant={hasNotch ? 'item' : 'caption'} allowFontScaling={false}>
          9:41
        </Text>
        <View style={styles.indicators}>
          <Icon name={isOnline ? 'signal' : 'airplane'} size={16} />
          {isOnline && <Icon name="wifi" size={16} />}
          <Icon name="battery-80" size={16} />
        </View>
      </View>
      {hasNotch && <View style={styles.homeIndicator} />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
  },
  notchedStatusBar: {paddingTop: 6, paddingLeft: 40, paddingRight: 30},
  indicators: {flexDirection: 'row', gap: 4},
  homeIndicator: {
    width: 134,
    height: 5,
    alignSelf: 'center',
    marginBottom: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
