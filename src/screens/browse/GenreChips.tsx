import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {Chip, Skeleton, triggerHaptic} from '../../components';
import type {TrackList} from '../../features/browse/useTrackList';
import {radii, spacing} from '../../theme';

const SKELETON_WIDTHS = [48, 68, 62, 76, 64];

export function GenreChips({list}: {list: TrackList}) {
  const {t} = useTranslation();

  function selectGenre(genre: string | null): void {
    triggerHaptic('selection');
    list.setGenre(genre);
  }

  if (list.areGenresLoading) {
    return (
      <View style={[styles.chips, styles.skeletons]}>
        {SKELETON_WIDTHS.map(width => (
          <Skeleton key={width} width={width} height={36} radius={radii.pill} />
        ))}
      </View>
    );
  }
  if (list.genres.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('browse.genres')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.viewport}
      contentContainerStyle={styles.chips}>
      <Chip
        label={t('browse.allGenres')}
        selected={list.genre === null}
        onPress={() => selectGenre(null)}
      />
      {list.genres.map(({name}) => (
        <Chip
          key={name}
          label={name}
          selected={name === list.genre}
          onPress={() => selectGenre(name === list.genre ? null : name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: {flexGrow: 0, flexShrink: 0},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.screen},
  skeletons: {
    flexDirection: 'row',
    overflow: 'hidden',
    paddingVertical: spacing.xs,
  },
});
