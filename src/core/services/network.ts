/** A multipart POST with the parts `metadata` and `file`, in that order. */
export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  metadataJson: string;
  /** A FileStorage path. */
  filePath: string;
  contentType: 'image/jpeg' | 'image/png';
  onProgress: (sentBytes: number, totalBytes: number) => void;
  signal: AbortSignal;
}

interface UploadResponse {
  status: number;
  bodyText: string;
}

export interface FileUploader {
  /** Resolves for every HTTP status; rejects when there is no response or `signal` aborts. */
  uploadFile: (request: UploadRequest) => Promise<UploadResponse>;
}

export interface NetworkStatus {
  /** Reports the current value, then every change. Unknown counts as connected. Returns the unsubscribe function. */
  addListener: (listener: (isConnected: boolean) => void) => () => void;
}
