export interface PickedFile {
  /** A copy in the cache directory. */
  uri: string;
  name: string;
  size: number;
}

export interface DocumentPicker {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { mimeTypes: string[]; allowsMultiple: boolean }): Promise<PickedFile[]>;
}

export interface Sharing {
  /**
   * Opens the share sheet. The recipient sees the last path segment of `uri` as the file name. Close
   * an open sheet only after this resolves: iOS presents the share sheet from it.
   */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface PrintRequest {
  /** A complete document. Images and fonts load only from data URIs. */
  html: string;
  /** Page size in points. */
  width: number;
  height: number;
  /** Page margin in points, for iOS. Android reads the CSS `@page` margin: set both. */
  margin: number;
}

export interface Printing {
  /** Renders the HTML to a PDF in the cache directory and resolves to its URI. */
  renderPdf(request: PrintRequest): Promise<string>;
  /**
   * Opens the system print dialog, and also resolves when the user cancels. Android resolves at once
   * and reads the file afterwards, so do not remove it.
   */
  printPdf(uri: string): Promise<void>;
}

export interface ArchiveEntry {
  path: string;
  /** Uncompressed size as declared by the archive, which can be false. */
  size: number;
  isDirectory: boolean;
}

/** Zip archives. URIs are not percent-decoded, so they must need no encoding. */
export interface Archives {
  createZip(sourceDirectoryUri: string, zipUri: string): Promise<void>;
  listEntries(zipUri: string): Promise<ArchiveEntry[]>;
  /** Rejects when an entry's path leaves `outputDirectoryUri`. */
  extractZip(zipUri: string, outputDirectoryUri: string): Promise<void>;
}
