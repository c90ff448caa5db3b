import type {CSSProperties} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {createThemedStyles, spacing} from '../../src/theme';
import {Controls} from './Controls';
import {usePreviewSettings} from './settings';

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const SCREEN_RADIUS = 48;
const BEZEL_WIDTH = 11;
const PHONE_HEIGHT = SCREEN_HEIGHT + 2 * BEZEL_WIDTH;

/**
 * The phone beside its controls. The app runs in an iframe, so that its modals
 * and window dimensions are those of the phone's screen.
 */
export function FramedPhone() {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const {fontScale} = usePreviewSettings();
  const scale = Math.min(1, (height - spacing.xxxl) / PHONE_HEIGHT);

  return (
    <View style={styles.page}>
      <View style={[styles.bezel, {transform: [{scale}]}]}>
        {/* A new key restarts the app, which reads the font scale once. */}
        <iframe key={fontScale} title="Jukepin" src="/" style={screenStyle} />
        <View style={styles.cameraCutout} />
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={styles.controls}>
        <Controls />
      </ScrollView>
    </View>
  );
}

const screenStyle: CSSProperties = {
  width: SCREEN_WIDTH,
  height: SCREEN_HEIGHT,
  border: 0,
  borderRadius: SCREEN_RADIUS,
};

const useStyles = createThemedStyles(({colors, isDark}) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
    backgroundColor: isDark ? colors.surfaceRaised : colors.background,
  },
  bezel: {
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    backgroundColor: 'black',
    boxShadow: '0 0 0 2px #454B58, 0 30px 70px rgba(0, 0, 0, 0.4)',
  },
  cameraCutout: {
    position: 'absolute',
    top: BEZEL_WIDTH + 10,
    width: 108,
    height: 30,
    alignSelf: 'center',
    borderRadius: 15,
    backgroundColor: 'black',
  },
  panel: {flexGrow: 0, flexShrink: 1, width: 500, maxHeight: '100%'},
  controls: {gap: spacing.md, paddingVertical: spacing.lg},
}));
