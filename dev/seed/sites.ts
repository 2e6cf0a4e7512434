import type { StopFields } from '../api-client';

type Site = Omit<StopFields, 'type'>;

/** Port positions are those of the SMDG terminal code list. The inland sites are fictional. */
export const SITES = {
  catLaiPort: {
    name: 'Cảng Cát Lái',
    address: 'Nguyễn Thị Định, Cát Lái, TP. Hồ Chí Minh',
    contactRole: 'Cổng B',
    lat: 10.760833,
    lng: 106.795,
    radiusM: 500,
  },
  phuHuuPort: {
    name: 'Cảng Phú Hữu',
    address: 'Nguyễn Thị Tư, Long Trường, TP. Hồ Chí Minh',
    contactRole: 'Phòng điều độ',
    lat: 10.777778,
    lng: 106.809167,
  },
  victPort: {
    name: 'Cảng VICT',
    address: 'Đường A5, Tân Thuận, TP. Hồ Chí Minh',
    contactRole: 'Cổng giao nhận',
    lat: 10.769167,
    lng: 106.736389,
  },
  hiepPhuocPort: {
    name: 'Cảng Hiệp Phước',
    address: 'Đường số 14, KCN Hiệp Phước, TP. Hồ Chí Minh',
    contactRole: 'Cổng cảng',
    lat: 10.647222,
    lng: 106.743889,
    radiusM: 300,
  },
  caiMepPort: {
    name: 'Cảng Cái Mép TCIT',
    address: 'Đường 965, Tân Phước, TP. Hồ Chí Minh',
    contactRole: 'Cổng container',
    lat: 10.538333,
    lng: 107.028889,
    radiusM: 500,
  },
  tanUyenFactory: {
    name: 'Nhà máy Tân Uyên',
    address: 'Lô C4, Đường số 7, KCN Nam Tân Uyên, TP. Hồ Chí Minh',
    contactRole: 'Thủ kho',
    lat: 11.0571,
    lng: 106.7643,
  },
  songThanWarehouse: {
    name: 'Kho Sóng Thần',
    address: '18 Đại lộ Độc Lập, Dĩ An, TP. Hồ Chí Minh',
    contactRole: 'Cổng kho số 2',
    lat: 10.8912,
    lng: 106.7528,
  },
  bienHoaWarehouse: {
    name: 'Kho Biên Hòa',
    address: '9 Đường 3A, KCN Biên Hòa 2, Đồng Nai',
    contactRole: 'Bảo vệ cổng',
    lat: 10.9246,
    lng: 106.8735,
  },
  nhonTrachMill: {
    name: 'Xưởng dệt Nhơn Trạch',
    address: 'Lô 12, KCN Nhơn Trạch 3, Đồng Nai',
    contactRole: 'Quản đốc xưởng',
    lat: 10.7154,
    lng: 106.9381,
  },
  longHauColdStore: {
    name: 'Kho lạnh Long Hậu',
    address: 'Lô H2, KCN Long Hậu, Cần Giuộc, Tây Ninh',
    contactRole: 'Cửa xuất hàng',
    lat: 10.6368,
    lng: 106.7217,
  },
} satisfies Record<string, Site>;
