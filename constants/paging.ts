/** Rows per page of the Time log and the Money list. */
export const PAGE_SIZE = 60;
