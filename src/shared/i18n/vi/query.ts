import type { query as english } from '../en/query';

export const query: typeof english = {
  staleData: 'Cập nhật {{timePhrase}}',
  refreshFailed: 'Không làm mới được',
  loadMoreFailed: 'Không tải thêm được',
  driver: 'Tài xế',
  allDrivers: 'Mọi tài xế',
  decideLater: 'Chọn sau',
  searchDrivers: 'Tìm theo tên hoặc biển số',
  noMatchingDriver: 'Không có tài xế nào khớp.',
  noDrivers: 'Chưa có tài xế. Quản trị viên của công ty sẽ tạo tài khoản cho họ.',
  driverDisabled: 'Tài khoản đã bị khóa',
  moreDrivers_one: 'Còn {{count}} tài xế khác. Hãy tìm kiếm.',
  moreDrivers_other: 'Còn {{count}} tài xế khác. Hãy tìm kiếm.',
};
