import {StyleSheet, View} from 'react-native';

import {Card, Chip, Mark, Text} from '../../src/components';
import {spacing} from '../../src/theme';
import {
  DEFAULT_SETTINGS,
  type PreviewSettings,
  previewSettings,
  usePreviewSettings,
} from './settings';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

/** Maps each option's label to the settings that it applies. */
type Options = Record<string, Partial<PreviewSettings>>;

function getPositionNorthOfStart(distanceM: number): Partial<PreviewSettings> {
  return {
    latitude:
      DEFAULT_SETTINGS.latitude + distanceM / METERS_PER_DEGREE_OF_LATITUDE,
    longitude: DEFAULT_SETTINGS.longitude,
  };
}

const CONTROL_GROUPS: Record<string, Options> = {
  Position: {
    'By the venues': getPositionNorthOfStart(0),
    '800 m north': getPositionNorthOfStart(800),
    '3 km north': getPositionNorthOfStart(3_000),
    '100 km north': getPositionNorthOfStart(100_000),
  },
  'Location permission': {
    'Not asked': {locationPermission: 'prompt'},
    Granted: {locationPermission: 'granted'},
    Approximate: {locationPermission: 'approximate'},
    Denied: {locationPermission: 'denied'},
    'Services off': {locationPermission: 'servicesOff'},
    'No signal': {locationPermission: 'timeout'},
  },
  'Text size': {
    '100%': {fontScale: 1},
    '150%': {fontScale: 1.5},
    '200%': {fontScale: 2},
  },
  Map: {
    Available: {isMapAvailable: true},
    Unavailable: {isMapAvailable: false},
  },
  Connectivity: {
    Online: {isOnline: true},
    Offline: {isOnline: false},
  },
  'App store': {
    Available: {isStoreAvailable: true},
    Unavailable: {isStoreAvailable: false},
  },
};

export function Controls() {
  const {apiUrl} = usePreviewSettings();

  return (
    <>
      <View style={styles.header}>
        <Mark size={40} />
        <View>
          <Text role="heading" variant="heading">
            Jukepin preview
          </Text>
          <Text variant="caption" color="textSecondary">
            API at {apiUrl}
          </Text>
        </View>
      </View>
      <Text color="textSecondary">
        Test login:{' '}
        <Text selectable weight="bold">
          sam@example.com
        </Text>
        , password{' '}
        <Text selectable weight="bold">
          jukepin-dev
        </Text>
      </Text>
      <View style={styles.groups}>
        {Object.entries(CONTROL_GROUPS).map(([title, options]) => (
          <ControlGroup key={title} title={title} options={options} />
        ))}
      </View>
    </>
  );
}

function ControlGroup({title, options}: {title: string; options: Options}) {
  const settings = usePreviewSettings();

  return (
    <Card style={styles.group}>
      <Text variant="overline" color="textSecondary">
        {title}
      </Text>
      <View role="group" aria-label={title} style={styles.options}>
        {Object.entries(options).map(([label, changes]) => (
          <Chip
            key={label}
            label={label}
            selected={Object.entries(changes).every(
              ([name, value]) =>
                settings[name as keyof PreviewSettings] === value,
            )}
            onPress={() => previewSettings.set(changes)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  groups: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  group: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  options: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
