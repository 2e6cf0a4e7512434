import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  title: 'Cá nhân',
  role: { driver: 'Tài xế', dispatcher: 'Điều phối viên' },
  sync: 'Đồng bộ',
  settings: 'Cài đặt',
  language: 'Ngôn ngữ',
  signOut: 'Đăng xuất',
  signOutTitle: 'Đăng xuất?',
  confirmSignOut: 'Đồng ý đăng xuất',
  signOutMessage: 'Bạn sẽ cần có mạng và mật khẩu để đăng nhập lại.',
  unsyncedWarning_one:
    'Còn {{count}} mục chưa đồng bộ. Mục này vẫn nằm trên điện thoại, và điều phối viên chỉ thấy sau khi bạn đăng nhập lại trên máy này.',
  unsyncedWarning_other:
    'Còn {{count}} mục chưa đồng bộ. Các mục này vẫn nằm trên điện thoại, và điều phối viên chỉ thấy sau khi bạn đăng nhập lại trên máy này.',
};
