import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput, View} from 'react-native';

import {SearchField, TextLink, useLayoutMode} from '../../components';
import {spacing} from '../../theme';

type Props = {
  venueText: string;
  onVenueTextChange: (text: string) => void;
  /** Null while the area search is closed. */
  areaText: string | null;
  onAreaTextChange: (text: string) => void;
  onAreaSubmit: () => void;
  onAreaCancel: () => void;
  areaInputRef: Ref<TextInput>;
};

/** The area field takes the whole row while it is in use. */
export function SearchBar({
  venueText,
  onVenueTextChange,
  areaText,
  onAreaTextChange,
  onAreaSubmit,
  onAreaCancel,
  areaInputRef,
}: Props) {
  const {t} = useTranslation();
  const length = useLayoutMode().isNarrow ? 'Short' : '';
  const isAreaOpen = areaText !== null;

  return (
    <View style={styles.bar}>
      {!isAreaOpen && (
        <SearchField
          aria-label={t('discover.search.venues')}
          placeholder={t(`discover.search.venues${length}`)}
          value={venueText}
          onChangeText={onVenueTextChange}
          style={styles.venueField}
        />
      )}
      <SearchField
        ref={areaInputRef}
        icon="map-search-outline"
        aria-label={t('discover.search.area')}
        placeholder={t(
          `discover.search.area${isAreaOpen ? 'Expanded' : length}`,
        )}
        value={areaText ?? ''}
        onChangeText={onAreaTextChange}
        onFocus={() => onAreaTextChange(areaText ?? '')}
        onSubmitEditing={onAreaSubmit}
        style={styles.areaField}
      />
      {isAreaOpen && (
        <TextLink label={t('common.cancel')} onPress={onAreaCancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  venueField: {flex: 4},
  areaField: {flex: 3},
});
