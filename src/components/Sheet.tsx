import {
  type ComponentRef,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  ScrollView,
} from 'react-native-gesture-handler';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, radii, spacing, withAlpha} from '../theme';
import {registerOpenSheet} from './openSheets';
import {useSheetMotion} from './useSheetMotion';

type Props = {
  visible: boolean;
  /** Called for Android back, a tap on the backdrop and a drag down. */
  onDismiss: () => void;
  /** Called once the modal is gone. iOS cannot present a screen before then. */
  onClosed?: () => void;
  dismissible?: boolean;
  /** The actions, which stay in view while long content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/**
 * A bottom sheet as tall as its content.
 *
 * The library animates its container's height, which on iOS's New Architecture
 * can stay at 0 and leave only the backdrop. So the container has a fixed full
 * height, and the panel inside it slides on the native driver.
 */
export function Sheet({
  visible,
  onDismiss,
  onClosed,
  dismissible = true,
  footer,
  children,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  const wasVisibleRef = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > viewportHeight + 1;
  const {backdropOpacity, dragGesture, slideTo, translateY} = useSheetMotion(
    dismissible,
    onDismiss,
  );

  const openSheet = useEffectEvent(() => {
    Keyboard.dismiss();
    modalRef.current?.open();
    slideTo('open');
  });
  const closeSheet = useEffectEvent(() =>
    slideTo('closed', () => modalRef.current?.close()),
  );

  useEffect(() => {
    if (visible) {
      openSheet();
    } else if (wasVisibleRef.current) {
      closeSheet();
    }
    wasVisibleRef.current = visible;
  }, [visible]);

  useEffect(() => (visible ? registerOpenSheet() : undefined), [visible]);

  function requestDismiss(): void {
    if (dismissible) {
      onDismiss();
    }
  }

  return (
    <RawBottomSheet
      ref={modalRef}
      openDuration={0}
      closeDuration={0}
      closeOnPressMask={false}
      onClose={onClosed}
      customModalProps={{
        onRequestClose: requestDismiss,
        navigationBarTranslucent: true,
        statusBarTranslucent: true,
      }}
      customAvoidingViewProps={{enabled: false}}
      customStyles={{wrapper: styles.wrapper, container: styles.container}}>
      {/* Android renders a modal outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={[styles.root, {paddingTop: insets.top + spacing.md}]}
        onAccessibilityEscape={requestDismiss}>
        <Animated.View
          style={[StyleSheet.absoluteFill, {opacity: backdropOpacity}]}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            disabled={!dismissible}
            onPress={onDismiss}
            style={styles.backdrop}
          />
        </Animated.View>
        <GestureDetector gesture={dragGesture}>
          <Animated.View
            style={[
              styles.panel,
              !visible && styles.closing,
              {
                paddingBottom: Math.max(insets.bottom, spacing.md),
                transform: [{translateY}],
              },
            ]}>
            <View style={styles.handle} />
            {/* Content that fits must not scroll, or it would take the drag. */}
            <ScrollView
              bounces={false}
              scrollEnabled={isScrollable}
              onLayout={event =>
                setViewportHeight(event.nativeEvent.layout.height)
              }
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              style={[styles.viewport, isScrollable && styles.scrollable]}
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </GestureDetector>
      </GestureHandlerRootView>
    </RawBottomSheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  wrapper: {backgroundColor: 'transparent'},
  container: {height: '100%', backgroundColor: 'transparent'},
  root: {flex: 1, justifyContent: 'flex-end'},
  backdrop: {flex: 1, backgroundColor: colors.scrim},
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  closing: {pointerEvents: 'none'},
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: withAlpha(colors.textMuted, 0.45),
  },
  viewport: {flexGrow: 0},
  // A shadow, since a border would change the height that decides `isScrollable`.
  scrollable: {boxShadow: `0 1px 0 ${colors.border}`},
  content: {
    gap: 14,
    paddingHorizontal: spacing.screen,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
  footer: {gap: spacing.xs, paddingHorizontal: spacing.screen, paddingTop: 10},
}));
