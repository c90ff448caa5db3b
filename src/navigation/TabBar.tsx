import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, type IconName, PressableScale, Text} from '../components';
import {TAB_ROLE} from '../components/tabRole';
import {MiniPlayer} from '../screens/live/MiniPlayer';
import {createThemedStyles, spacing} from '../theme';
import type {TabParamList} from './types';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Discover: 'map-marker-radius',
  Live: 'album',
  Profile: 'account-circle',
};

/** Tab labels grow less than body text, as they do in the system's own tab bars. */
const MAX_LABEL_FONT_SCALE = 1.4;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();

  function selectTab(route: {key: string; name: string}): void {
    // Lists scroll to their top on this event when their tab is already selected.
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View style={styles.container}>
      {state.routes[state.index]?.name !== 'Live' && (
        <MiniPlayer onPress={() => navigation.navigate('Live')} />
      )}
      <View
        role="tablist"
        style={[styles.tabList, {paddingBottom: insets.bottom}]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

type TabButtonProps = {name: TabName; isSelected: boolean; onPress: () => void};

function TabButton({name, isSelected, onPress}: TabButtonProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t(`app.tabs.${name}`);
  const color = isSelected ? 'accentText' : 'textMuted';

  return (
    <PressableScale
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <Icon name={TAB_ICONS[name]} size={26} color={color} />
      <Text
        variant="caption"
        weight="bold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {backgroundColor: colors.background},
  tabList: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: {fontSize: 11, lineHeight: 14},
}));
