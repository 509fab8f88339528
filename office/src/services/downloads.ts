/** The browser must have started to read the blob before its URL is revoked. */
const REVOKE_DELAY_MS = 40_000;

let previousUrl = '';

export function downloadFile(content: Blob, fileName: string): void {
  // Browsers limit the total size of blobs, so the parts of a large export must not accumulate.
  URL.revokeObjectURL(previousUrl);
  const url = URL.createObjectURL(content);
  previousUrl = url;
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);

  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}
