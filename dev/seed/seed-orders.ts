import type { ExpenseStatus, ExpenseType, OrderStatus } from '@kilopost/domain';
import type { StopFields } from '../api-client';
import { SITES } from './sites';
import { DRIVER_LOGIN, SECOND_DRIVER_LOGIN, type TestLogin } from './test-logins';

export interface SeedExpense {
  type: ExpenseType;
  amount: number;
  status: ExpenseStatus;
  hasReceipt: boolean;
  note?: string;
  reviewNote?: string;
}

export interface SeedOrder {
  customerName: string;
  cargoNote: string;
  /** The planned date, in days after today. */
  dayOffset: number;
  driver: TestLogin;
  status: OrderStatus;
  legs: { stops: StopFields[] }[];
  rejectReason?: string;
  completedStopCount?: number;
  deliveredQuantity?: number;
  /** With a note, the check-in at the first stop is out of range. */
  outOfRangeNote?: string;
  expenses?: SeedExpense[];
}

function createLeg(
  pickup: keyof typeof SITES,
  ...deliveries: (keyof typeof SITES)[]
): { stops: StopFields[] } {
  return {
    stops: [
      { ...SITES[pickup], type: 'pickup' },
      ...deliveries.map(site => ({ ...SITES[site], type: 'delivery', minPhotos: 2 }) as const),
    ],
  };
}

/** In the order of their creation. The customers are fictional. */
export const SEED_ORDERS: SeedOrder[] = [
  {
    customerName: 'Dệt may An Khang',
    cargoNote: '140 cuộn vải cotton, tránh ẩm',
    dayOffset: -3,
    driver: DRIVER_LOGIN,
    status: 'completed',
    legs: [createLeg('phuHuuPort', 'nhonTrachMill')],
    completedStopCount: 2,
    deliveredQuantity: 140,
    expenses: [
      { type: 'fuel', amount: 1_850_000, status: 'approved', hasReceipt: true },
      {
        type: 'loading',
        amount: 300_000,
        status: 'approved',
        hasReceipt: false,
        note: 'Thuê xe nâng',
      },
    ],
  },
  {
    customerName: 'Thép Đông Phong',
    cargoNote: '18 tấn thép cuộn, cần xích chằng',
    dayOffset: -2,
    driver: DRIVER_LOGIN,
    status: 'rejected',
    rejectReason: 'Xe đang thay bố thắng ở gara, chiều mai mới xong',
    legs: [createLeg('hiepPhuocPort', 'bienHoaWarehouse')],
  },
  {
    customerName: 'Thủy sản Biển Ngọc',
    cargoNote: 'Container lạnh 40 feet, 960 thùng tôm, giữ -18 °C',
    dayOffset: -1,
    driver: SECOND_DRIVER_LOGIN,
    status: 'completed',
    legs: [createLeg('longHauColdStore', 'caiMepPort')],
    completedStopCount: 2,
    deliveredQuantity: 960,
    expenses: [
      { type: 'toll', amount: 180_000, status: 'pending', hasReceipt: true, note: 'Lượt đi' },
      { type: 'meal', amount: 65_000, status: 'pending', hasReceipt: false },
      { type: 'toll', amount: 180_000, status: 'pending', hasReceipt: true, note: 'Lượt về' },
    ],
  },
  {
    customerName: 'Bao bì Phúc Lộc',
    cargoNote: '30 pallet thùng carton',
    dayOffset: -1,
    driver: SECOND_DRIVER_LOGIN,
    status: 'cancelled',
    legs: [createLeg('bienHoaWarehouse', 'victPort')],
  },
  {
    customerName: 'Gỗ Sông Xanh',
    cargoNote: '22 pallet ván ép, không xếp chồng quá hai lớp',
    dayOffset: 0,
    driver: DRIVER_LOGIN,
    status: 'in_progress',
    legs: [createLeg('catLaiPort', 'tanUyenFactory'), createLeg('songThanWarehouse', 'phuHuuPort')],
    completedStopCount: 1,
    outOfRangeNote: 'Kẹt xe trước cổng cảng, nhận hàng ở bãi ngoài',
    expenses: [
      { type: 'fuel', amount: 1_500_000, status: 'approved', hasReceipt: true, note: 'Dầu diesel' },
      {
        type: 'parking',
        amount: 80_000,
        status: 'rejected',
        hasReceipt: false,
        reviewNote: 'Công ty đã trả phí bãi này theo tháng',
      },
      { type: 'toll', amount: 120_000, status: 'pending', hasReceipt: true },
    ],
  },
  {
    customerName: 'Nhựa Tân Hưng Thịnh',
    cargoNote: '800 bao hạt nhựa, 25 kg mỗi bao',
    dayOffset: 0,
    driver: SECOND_DRIVER_LOGIN,
    status: 'accepted',
    legs: [createLeg('victPort', 'songThanWarehouse', 'bienHoaWarehouse')],
  },
  {
    customerName: 'Điện máy Sao Mai',
    cargoNote: '64 tủ lạnh, hàng dễ vỡ, để thẳng đứng',
    dayOffset: 0,
    driver: DRIVER_LOGIN,
    status: 'assigned',
    legs: [createLeg('victPort', 'bienHoaWarehouse'), createLeg('nhonTrachMill', 'caiMepPort')],
  },
  {
    customerName: 'Nông sản Đất Lành',
    cargoNote: '400 bao gạo, phủ bạt kín',
    dayOffset: 1,
    driver: DRIVER_LOGIN,
    status: 'assigned',
    legs: [createLeg('songThanWarehouse', 'hiepPhuocPort')],
  },
  {
    customerName: 'Thủy sản Biển Ngọc',
    cargoNote: 'Container lạnh 20 feet, cá tra phi lê, giữ -18 °C',
    dayOffset: 1,
    driver: SECOND_DRIVER_LOGIN,
    status: 'assigned',
    legs: [createLeg('longHauColdStore', 'catLaiPort')],
  },
  {
    customerName: 'Gỗ Sông Xanh',
    cargoNote: 'Container 40 feet bàn ghế xuất khẩu, chờ số booking',
    dayOffset: 2,
    driver: DRIVER_LOGIN,
    status: 'draft',
    legs: [createLeg('tanUyenFactory', 'caiMepPort')],
  },
];
