import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { extractText } from 'unpdf';

/** Returns the text of all pages, with each run of white space reduced to one space. */
export async function readPdfText(bytes: Uint8Array) {
  const { text } = await extractText(Uint8Array.from(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

export function openArchive(bytes: Uint8Array) {
  const files = unzipSync(bytes);
  const readLines = (name: string) => strFromU8(files[name]).trimEnd().split('\n');
  return {
    files,
    readLines,
    readCsv: (name: string) =>
      Papa.parse<Record<string, string>>(strFromU8(files[name]), {
        header: true,
        skipEmptyLines: true,
      }).data,
    readChecksums: () =>
      Object.fromEntries(readLines('SHA256SUMS.txt').map((line) => line.split('  ').reverse())),
  };
}
