/** Identifies a photo in this device's storage. */
export interface ChorePhotoKey {
  kidId: string;
  /** A chore's `photoUrl`. It is not an absolute path, since iOS moves an app's files on update. */
  fileName: string;
}
