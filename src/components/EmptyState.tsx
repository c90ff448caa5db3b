import {type ReactNode, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {createThemedStyles, radii, spacing, withAlpha} from '../theme';
import {Button, type ButtonVariant} from './Button';
import {Icon, type IconName} from './Icon';
import {Mark} from './Mark';
import {Text} from './Text';
import type {Action} from './TextLink';

const MAX_HALO_SIZE = 240;
const HALO_TO_WINDOW_HEIGHT_RATIO = 0.26;
const MIN_HALO_SIZE = 80;
/** About what the title, the message and one action take. */
const TEXT_HEIGHT = 190;

type Props = {
  title: string;
  message?: string;
  /** Replaces the grey pin. */
  icon?: IconName;
  action?: Action & {variant?: ButtonVariant};
  secondaryAction?: Action;
  /** Details, drawn between the message and the actions. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  icon,
  action,
  secondaryAction,
  children,
}: Props) {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  // The picture yields to the text when a keyboard or a banner takes the space.
  const haloSize = Math.min(
    MAX_HALO_SIZE,
    useWindowDimensions().height * HALO_TO_WINDOW_HEIGHT_RATIO,
    viewportHeight - TEXT_HEIGHT,
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={styles.content}>
      {haloSize >= MIN_HALO_SIZE && (
        <View style={[styles.ring, {width: haloSize, height: haloSize}]}>
          <View style={[styles.ring, styles.innerRing]}>
            <View style={[styles.ring, styles.innerRing]}>
              {icon ? (
                <Icon name={icon} size={haloSize * 0.25} color="accentText" />
              ) : (
                <Mark muted size={haloSize * 0.32} />
              )}
            </View>
          </View>
        </View>
      )}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children}
      {action && (
        <Button variant="secondary" {...action} style={styles.action} />
      )}
      {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxxl,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: withAlpha(colors.pinOnline, 0.055),
  },
  innerRing: {width: '76%', height: '76%'},
  title: {
    maxWidth: '100%',
    marginTop: spacing.sm,
    fontSize: 22,
    lineHeight: 28,
  },
  message: {width: '100%', maxWidth: 296},
  action: {maxWidth: '100%', marginTop: 14},
}));
