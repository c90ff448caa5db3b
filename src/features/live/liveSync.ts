import type {LiveSnapshot, SocketEvent} from '../../api/types';
import type {AppThunk} from '../../store';
import {signedOut} from '../auth/sessionSlice';
import {applyVenueEvent, type VenueEvent} from './applyVenueEvent';
import {connectionStatusChanged, serverTimeReceived} from './connectionSlice';
import {markOwnRequest} from './liveActions';
import {liveApi} from './liveApi';
import {openReconnectingSocket} from './reconnectingSocket';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const NOT_CHECKED_IN_CLOSE_CODE = 4403;

type PingEvent = Extract<SocketEvent, {type: 'ping'}>;

const {getLive} = liveApi.endpoints;
const {invalidateTags, updateQueryData} = liveApi.util;

/** Keeps the cached snapshot of `venueId` current. The thunk returns the function that stops it. */
export function startLiveSync(
  venueId: string,
  token: string,
): AppThunk<() => void> {
  return (dispatch, getState, {apiUrl, createSocket, crashReporter}) => {
    let lastTask: Promise<void> = Promise.resolve();
    // Changes when a connection ends, which cancels the tasks that it scheduled.
    let connectionId = 0;
    // Set when events may have been missed, until a refetch succeeds.
    let isResyncRequired = false;

    function getSnapshot(): LiveSnapshot | undefined {
      return getLive.select(venueId)(getState()).data;
    }

    function getRunningFetch() {
      return dispatch(getLive.getRunningQuery(venueId));
    }

    async function fetchSnapshot(): Promise<void> {
      const startConnectionId = connectionId;
      const {isError} = await dispatch(
        getLive.initiate(venueId, {subscribe: false, forceRefetch: true}),
      );
      if (connectionId !== startConnectionId) {
        return;
      }
      isResyncRequired = isError;
      if (isError) {
        dispatch(connectionStatusChanged('interrupted'));
      }
    }

    /** Refetches everything that a missed event could have changed. */
    function resyncCache(): Promise<void> {
      dispatch(invalidateTags(['Me', 'Requests', 'Tracks', 'Genres']));
      return fetchSnapshot();
    }

    /** Runs tasks in order and never during a fetch, whose response would overwrite their changes. */
    function scheduleTask(task: () => Promise<void>): void {
      const startConnectionId = connectionId;
      lastTask = lastTask
        .then(async () => {
          while (getRunningFetch()) {
            await getRunningFetch();
          }
          if (connectionId === startConnectionId) {
            await task();
          }
        })
        .catch(error => crashReporter.recordError(error, 'live'));
    }

    async function handleVenueEvent(event: VenueEvent): Promise<void> {
      const snapshot = getSnapshot();
      if (!snapshot || event.version > snapshot.version + 1) {
        await resyncCache();
        return;
      }
      if (event.version === snapshot.version + 1) {
        const nextSnapshot = applyVenueEvent(snapshot, event);
        dispatch(updateQueryData('getLive', venueId, () => nextSnapshot));
      }
      // Also for an event that a snapshot overtook: the snapshot holds neither of these.
      if (event.type === 'playlistChanged') {
        dispatch(invalidateTags(['Tracks', 'Genres']));
      } else if (event.type === 'venueOnline') {
        dispatch(invalidateTags(['Me', 'Requests', 'Venue', 'Venues']));
      }
    }

    async function handlePing({version, online}: PingEvent): Promise<void> {
      const startConnectionId = connectionId;
      const snapshot = getSnapshot();
      const isCurrent =
        snapshot !== undefined &&
        (version < snapshot.version ||
          (version === snapshot.version && online === snapshot.online));
      if (isResyncRequired || !isCurrent) {
        await resyncCache();
      }
      if (!isResyncRequired && connectionId === startConnectionId) {
        dispatch(connectionStatusChanged('live'));
      }
    }

    function handleEvent(event: SocketEvent): void {
      if (event.type === 'ping') {
        dispatch(serverTimeReceived(event.serverTime));
        scheduleTask(() => handlePing(event));
      } else if (event.type === 'balance' || event.type === 'requestUpdated') {
        // These events are unordered, so their payload may already be outdated.
        dispatch(invalidateTags(['Me', 'Requests']));
        if (event.type === 'requestUpdated') {
          // Ownership is never outdated, and this phone may not have seen the POST's response.
          scheduleTask(async () => dispatch(markOwnRequest(event.item)));
        }
      } else {
        scheduleTask(() => handleVenueEvent(event));
      }
    }

    function handleDisconnect(code: number): void {
      connectionId += 1;
      isResyncRequired = true;
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        dispatch(signedOut({reason: 'expired'}));
      } else if (code === NOT_CHECKED_IN_CLOSE_CODE) {
        // /me tells why the check-in ended, and its answer stops this sync.
        dispatch(invalidateTags(['Me', 'Requests']));
      } else {
        dispatch(connectionStatusChanged('interrupted'));
      }
    }

    void fetchSnapshot();
    const socket = openReconnectingSocket({
      createSocket,
      url: `${apiUrl.replace(/^http/i, 'ws')}/venues/${venueId}/events`,
      token,
      onEvent: handleEvent,
      onDisconnect: handleDisconnect,
    });

    return () => {
      connectionId += 1;
      socket.close();
      dispatch(connectionStatusChanged('connecting'));
    };
  };
}
