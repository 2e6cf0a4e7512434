import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Đăng nhập bằng tài khoản công ty cấp',
  username: 'Tên đăng nhập',
  password: 'Mật khẩu',
  newPassword: 'Mật khẩu mới',
  newPasswordHint: 'Ít nhất {{limit}} ký tự',
  code: 'Mã sáu chữ số',
  showPassword: 'Hiện mật khẩu',
  hidePassword: 'Ẩn mật khẩu',
  signIn: 'Đăng nhập',
  forgotPassword: 'Quên mật khẩu?',
  required: {
    username: 'Hãy nhập tên đăng nhập',
    password: 'Hãy nhập mật khẩu',
    newPassword: 'Hãy nhập mật khẩu mới',
    code: 'Hãy nhập mã trong email',
  },
  forgotTitle: 'Quên mật khẩu',
  forgotMessage: 'Nhập tên đăng nhập. Chúng tôi sẽ gửi mã sáu chữ số đến email của tài khoản.',
  sendCode: 'Gửi mã',
  resetTitle: 'Đặt lại mật khẩu',
  resetMessage:
    'Nếu tài khoản "{{username}}" có email, mã đang được gửi đến. Mã dùng được một lần, trong mười phút.',
  noCodeMessage: 'Nếu không nhận được mã, hãy liên hệ công ty để được cấp mật khẩu tạm.',
  sendNewCode: 'Gửi mã mới',
  codeRequested: 'Đã yêu cầu mã mới',
  changeTitle: 'Đặt mật khẩu của bạn',
  changeMessage: 'Bạn đang dùng mật khẩu tạm. Hãy đặt mật khẩu riêng để tiếp tục.',
  passwordUnchanged: 'Mật khẩu mới phải khác mật khẩu tạm',
  savePassword: 'Lưu và đăng nhập',
  passwordChanged: 'Đã đổi mật khẩu',
};
