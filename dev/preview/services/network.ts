import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { FileUploader, NetworkStatus } from '../../../src/core/services/network';
import { usePhoneSettings } from '../phone-settings.store';
import { readFileBlob } from './file-storage';

const sendXhrRequest = axios.getAdapter('xhr');

function assertConnected(): void {
  if (usePhoneSettings.getState().isAirplaneModeOn) {
    throw new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK);
  }
}

export const httpAdapter: AxiosAdapter = async config => {
  assertConnected();
  // Turning airplane mode on during a request loses the response of a request that the server got.
  return sendXhrRequest(config).finally(assertConnected);
};

export const fileUploader: FileUploader = {
  uploadFile: async ({ url, headers, metadataJson, filePath, contentType, onProgress, signal }) => {
    const file = new File([await readFileBlob(filePath)], 'image', { type: contentType });
    const formData = new FormData();
    formData.append('metadata', metadataJson);
    formData.append('file', file);

    const response = await axios.post<string>(url, formData, {
      adapter: httpAdapter,
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded, total = file.size }) => onProgress(loaded, total),
    });
    return { status: response.status, bodyText: response.data };
  },
};

export const networkStatus: NetworkStatus = {
  addListener: listener => {
    listener(!usePhoneSettings.getState().isAirplaneModeOn);
    return usePhoneSettings.subscribe(({ isAirplaneModeOn }, previousSettings) => {
      if (isAirplaneModeOn !== previousSettings.isAirplaneModeOn) listener(!isAirplaneModeOn);
    });
  },
};
