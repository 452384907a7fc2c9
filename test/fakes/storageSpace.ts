/** The free space of a fake device, shared by its database and its file storage. */
export interface StorageSpace {
  isFull: boolean;
}
