const blobs = new Map<string, Blob>();

/** A URL that a `<video>` can play, and through which the decoder reads slices of the blob. */
export function createAddress(blob: Blob): string {
  const address = URL.createObjectURL(blob);
  blobs.set(address, blob);
  return address;
}

export function revokeAddress(address: string): void {
  blobs.delete(address);
  URL.revokeObjectURL(address);
}

export function blobAt(address: string): Blob | undefined {
  return blobs.get(address);
}
