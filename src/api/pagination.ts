export type Page<Item> = {items: Item[]; nextCursor: string | null};

/** `infiniteQueryOptions` for an endpoint that returns a `Page`. */
export const cursorPageOptions = {
  initialPageParam: null as string | null,
  getNextPageParam: (lastPage: {nextCursor: string | null}): string | null =>
    lastPage.nextCursor,
};
