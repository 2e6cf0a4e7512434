import type { camera as english } from '../en/camera';

export const camera: typeof english = {
  title: 'Máy ảnh',
  deniedTitle: 'Chưa có quyền dùng máy ảnh',
  deniedMessage:
    'Ảnh phải được chụp tại chỗ nên không thể chọn từ thư viện. Hãy mở cài đặt, cho phép Kilopost dùng máy ảnh rồi quay lại.',
  cameraFailed: 'Không mở được máy ảnh. Hãy đóng các ứng dụng khác đang dùng máy ảnh.',
  captureFailed: 'Không chụp được ảnh. Hãy kiểm tra dung lượng trống của điện thoại rồi thử lại.',
  takePhoto: 'Chụp ảnh',
  turnTorchOn: 'Bật đèn pin',
  turnTorchOff: 'Tắt đèn pin',
  viewfinderStamp: { withPosition: 'Đã có vị trí', withoutPosition: 'Chưa có vị trí' },
  photoStamp: {
    withPosition: '{{time}} · đã ghi vị trí',
    withoutPosition: '{{time}} · không có vị trí',
  },
  reviewTitle: 'Ảnh đã rõ chưa?',
  newPhoto: 'Ảnh vừa chụp',
  retake: 'Chụp lại',
  save: 'Lưu ảnh',
  discardTitle: 'Bỏ ảnh này?',
  discardMessage: 'Ảnh này chưa được lưu.',
  keepPhoto: 'Giữ ảnh',
};
