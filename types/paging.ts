export interface PageRequest<Item, Filter> {
  filter: Filter;
  /** The last item of the previous page, or null for the first page. */
  cursor: Item | null;
  limit: number;
}
