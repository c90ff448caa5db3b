import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {spacing} from '../theme';
import {Text} from './Text';
import {type Action, TextLink} from './TextLink';

type Props = {
  title: string;
  detail?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({title, detail, action, style}: Props) {
  return (
    <View style={[styles.header, style]}>
      <Text
        role="heading"
        variant="overline"
        color="textSecondary"
        maxFontSizeMultiplier={1.6}>
        {title}
      </Text>
      {detail ? (
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
          style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {action && <TextLink {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  detail: {flex: 1},
  action: {alignItems: 'flex-end', marginVertical: -spacing.sm},
});
