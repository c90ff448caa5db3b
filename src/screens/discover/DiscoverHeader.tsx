import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Icon,
  type IconName,
  SegmentedControl,
  Text,
  useLayoutMode,
} from '../../components';
import type {DiscoverTab} from '../../features/discover/discoverSlice';
import type {Discover} from '../../features/discover/useDiscover';
import {spacing} from '../../theme';

type Props = {
  discover: Discover;
  tab: DiscoverTab;
  onTabChange: (tab: DiscoverTab) => void;
};

function useOverline({area, areaVenues, locationStatus}: Discover): {
  icon: IconName;
  label: string;
} {
  const {t} = useTranslation();
  if (areaVenues.staleSinceMs !== null) {
    return {icon: 'history', label: t('discover.area.saved')};
  }
  if (locationStatus === 'locating') {
    return {icon: 'crosshairs-gps', label: t('discover.area.locating')};
  }
  if (area.kind === 'place') {
    return {icon: 'map-marker', label: area.place.name};
  }
  if (area.kind === 'device') {
    return {icon: 'near-me', label: t('discover.area.device')};
  }
  return area.kind === 'map'
    ? {icon: 'map', label: t('discover.area.map')}
    : {icon: 'earth', label: t('discover.area.anywhere')};
}

export function DiscoverHeader({discover, tab, onTabChange}: Props) {
  const {t} = useTranslation();
  const overline = useOverline(discover);
  const {isNarrow} = useLayoutMode();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <View style={styles.overline}>
          <Icon name={overline.icon} size={13} color="accentText" />
          <Text
            variant="overline"
            color="accentText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.overlineLabel}>
            {overline.label}
          </Text>
        </View>
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={!isNarrow}
          style={isNarrow && styles.narrowTitle}>
          {t('discover.title')}
        </Text>
      </View>
      <SegmentedControl
        options={[
          {value: 'map', label: t('discover.tabs.map')},
          {value: 'list', label: t('discover.tabs.list')},
        ]}
        value={tab}
        onChange={onTabChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  titles: {flex: 1},
  overline: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  overlineLabel: {flexShrink: 1},
  narrowTitle: {fontSize: 30, lineHeight: 34},
});
