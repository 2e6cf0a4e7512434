import { readdir } from 'node:fs/promises';
import { sendRawRequest, type ApiCaller } from '../../../../dev/api-client';

export async function listMediaFiles(mediaDirectory: string): Promise<string[]> {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.flatMap(entry => (entry.isFile() ? entry.name : [])).sort();
}

export async function downloadMedia(caller: ApiCaller, remoteUrl: string): Promise<Buffer> {
  const response = await sendRawRequest(caller, remoteUrl);
  return Buffer.from(await response.arrayBuffer());
}
