import {useSyncExternalStore} from 'react';

const listeners = new Set<() => void>();
let openSheetCount = 0;

function setOpenSheetCount(count: number): void {
  openSheetCount = count;
  listeners.forEach(listener => listener());
}

function subscribeToOpenSheets(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  setOpenSheetCount(openSheetCount + 1);
  return () => setOpenSheetCount(openSheetCount - 1);
}

/** A sheet is a native modal, so it covers every view of the app, whatever its `zIndex`. */
export function useIsSheetOpen(): boolean {
  return useSyncExternalStore(subscribeToOpenSheets, () => openSheetCount > 0);
}
