/** Applies to the picked tracks of one block. A playlist can have any length. */
export const MAX_PICKED_TRACK_COUNT = 500;
