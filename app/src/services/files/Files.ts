export type TextFile = { name: string; mimeType: string; text: string };

/** `size` is in bytes, and known before anything is read. */
export type PickedFile = { size: number; bytes(): Promise<Uint8Array> };

export type Files = {
  share(file: TextFile): Promise<void>;
  /** Null when the person cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes the app's own copies of the files that were shared or picked. */
  removeLeftovers(): Promise<void>;
};
