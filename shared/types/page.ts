/** Requests up to `limit` items that follow `after` in list order, or the first ones if null. */
export interface PageRequest<Item> {
  after: Item | null;
  limit: number;
}
