import type {LiveSnapshot, SocketEvent, UpNextItem} from '../../api/types';

export type VenueEvent = Exclude<
  SocketEvent,
  {type: 'balance' | 'requestUpdated' | 'ping'}
>;
type QueueEvent = Extract<VenueEvent, {type: 'queue'}>;

function applyQueueEvent(queue: UpNextItem[], event: QueueEvent): UpNextItem[] {
  const removedIds = new Set(event.removedItemIds);
  const items = queue.filter(item => !removedIds.has(item.id));
  for (const {item, beforeQueueItemId} of event.addedItems ?? []) {
    const index = items.findIndex(({id}) => id === beforeQueueItemId);
    items.splice(index === -1 ? items.length : index, 0, item);
  }
  return items;
}

function getChanges(
  snapshot: LiveSnapshot,
  event: VenueEvent,
): Partial<LiveSnapshot> {
  switch (event.type) {
    case 'queue':
      return {queue: applyQueueEvent(snapshot.queue, event)};
    case 'nowPlaying':
      return {
        nowPlaying: event.nowPlaying,
        // Its removal from the queue is a separate event; the item must never show twice.
        queue: snapshot.queue.filter(
          item => item.id !== event.nowPlaying?.queueItemId,
        ),
      };
    case 'playlistChanged':
      return {activePlaylist: event.activePlaylist, closesAt: event.closesAt};
    case 'modeChanged':
      return {mode: event.mode};
    case 'venueOnline':
      return {online: event.online};
    default:
      // An event type that a newer server added still advances the version.
      return {};
  }
}

/** Returns the snapshot after `event`, whose version must be `snapshot.version + 1`. */
export function applyVenueEvent(
  snapshot: LiveSnapshot,
  event: VenueEvent,
): LiveSnapshot {
  return {...snapshot, ...getChanges(snapshot, event), version: event.version};
}
