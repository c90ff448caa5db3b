import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components';
import type {TrackList} from '../../features/browse/useTrackList';

type Props = {list: TrackList; onOpenLive: () => void};

export function BrowseEmptyState({list, onOpenLive}: Props) {
  const {t} = useTranslation();
  const {query, genre} = list;

  if (query === '') {
    return (
      <EmptyState
        icon="playlist-music-outline"
        title={t('browse.emptyPlaylist.title')}
        message={t('browse.emptyPlaylist.message')}
        action={{label: t('browse.backToLive'), onPress: onOpenLive}}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title={t('browse.noMatch.title')}
      message={
        genre === null
          ? t('browse.noMatch.query', {query})
          : t('browse.noMatch.queryInGenre', {query, genre})
      }
      action={
        genre === null
          ? {
              label: t('browse.noMatch.showAll'),
              onPress: () => list.setSearchText(''),
            }
          : {
              label: t('browse.noMatch.searchAllGenres'),
              onPress: () => list.setGenre(null),
            }
      }
    />
  );
}
