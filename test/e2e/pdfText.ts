import { execFileSync } from 'node:child_process';

/** The text of each page of `pdf`, in its printed layout. */
export function extractPdfPages(pdf: Buffer): string[] {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' })
    .split('\f')
    .slice(0, -1);
}
