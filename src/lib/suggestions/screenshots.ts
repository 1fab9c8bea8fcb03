/** The system image picker, and the app's persistent copies of the picked images. */
export interface Screenshots {
  /** Opens the picker and stores a JPEG copy. Resolves to its id, or to null on cancellation. */
  pickImage(): Promise<string | null>;
  getImageUri(id: string): Promise<string>;
  /** Resolves to null if the image does not exist. */
  readImage(id: string): Promise<Uint8Array | null>;
  deleteImage(id: string): Promise<void>;
  listIds(): Promise<string[]>;
}
