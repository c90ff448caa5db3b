import {useState} from 'react';

import type {ActivePlaylist} from '../../api/types';

type PlaylistChange = {
  /** The playlist that replaced the one that the patron was browsing. */
  newPlaylist: ActivePlaylist | null;
  acknowledge: () => void;
};

export function usePlaylistChange(
  playlist: ActivePlaylist | null,
): PlaylistChange {
  const [seenPlaylistId, setSeenPlaylistId] = useState(playlist?.id);
  if (seenPlaylistId === undefined && playlist) {
    setSeenPlaylistId(playlist.id);
  }

  return {
    newPlaylist: playlist?.id === seenPlaylistId ? null : playlist,
    acknowledge: () => setSeenPlaylistId(playlist?.id),
  };
}
