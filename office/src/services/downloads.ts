/** The browser must have started to read the blob before its URL is revoked. */
const REVOKE_DELAY_MS = 40_000;

export function downloadFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
