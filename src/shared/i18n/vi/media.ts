import type { media as english } from '../en/media';

export const media: typeof english = {
  signature: 'Chữ ký',
  open: 'Xem ảnh: {{title}}',
  loadFailed: 'Không tải được ảnh',
  noPosition: 'Không có vị trí',
  quantity: 'Số lượng đã giao: {{quantity}}',
};
