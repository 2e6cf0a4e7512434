import { hash } from 'node:crypto';

export function computeSha256(content: string | Buffer): string {
  return hash('sha256', content, 'hex');
}
