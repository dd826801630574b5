/** A file that already exists on the device. */
export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** A file to create from `text`. */
export interface SharedTextFile {
  text: string;
  fileName: string;
  mimeType: string;
}
