export interface TestLogin {
  username: string;
  password: string;
  fullName: string;
  description: string;
}

const PASSWORD = 'kilopost-dev';

export const DRIVER_LOGIN: TestLogin = {
  username: 'hung',
  password: PASSWORD,
  fullName: 'Nguyễn Văn Hùng',
  description: 'Driver with a new two-leg order',
};

export const SECOND_DRIVER_LOGIN: TestLogin = {
  username: 'tuan',
  password: PASSWORD,
  fullName: 'Lê Minh Tuấn',
  description: 'Second driver',
};

export const DISPATCHER_LOGIN: TestLogin = {
  username: 'lan',
  password: PASSWORD,
  fullName: 'Trần Thị Lan',
  description: 'Dispatcher',
};

export const TEMPORARY_PASSWORD_LOGIN: TestLogin = {
  username: 'nam',
  password: PASSWORD,
  fullName: 'Võ Hoàng Nam',
  description: 'Driver with a temporary password',
};

export const DISABLED_LOGIN: TestLogin = {
  username: 'binh',
  password: PASSWORD,
  fullName: 'Phạm Thanh Bình',
  description: 'Disabled account',
};

export const TEST_LOGINS: TestLogin[] = [
  DRIVER_LOGIN,
  SECOND_DRIVER_LOGIN,
  DISPATCHER_LOGIN,
  TEMPORARY_PASSWORD_LOGIN,
  DISABLED_LOGIN,
];
