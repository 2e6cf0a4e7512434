import { toVietnamDate, toVietnamTime, type ExpenseType } from '@kilopost/domain';
import { createPhotoSvg, deriveInteger, MONOSPACE_FONT, repeatMarkup, selectItem } from './svg';

interface ReceiptTemplate {
  vendorName: string;
  address: string;
  title: string;
  itemName: string;
  defaultAmount: number;
}

interface ReceiptDetails {
  type?: ExpenseType;
  amount?: number;
  spentAt?: Date | string;
}

/** The vendors are fictional. */
const RECEIPT_TEMPLATES: Record<ExpenseType, ReceiptTemplate> = {
  fuel: {
    vendorName: 'XĂNG DẦU MINH PHÁT',
    address: '218 Quốc lộ 1K, Dĩ An',
    title: 'HÓA ĐƠN BÁN LẺ',
    itemName: 'Dầu DO 0,05S-II',
    defaultAmount: 1_500_000,
  },
  toll: {
    vendorName: 'TRẠM THU PHÍ AN PHÚ',
    address: 'Km 12+400 Xa lộ Hà Nội',
    title: 'VÉ ĐƯỜNG BỘ',
    itemName: 'Vé lượt, xe loại 4',
    defaultAmount: 150_000,
  },
  parking: {
    vendorName: 'BÃI XE TÂN THÀNH',
    address: '45 Nguyễn Thị Định, Cát Lái',
    title: 'PHIẾU GIỮ XE',
    itemName: 'Giữ xe tải',
    defaultAmount: 80_000,
  },
  meal: {
    vendorName: 'CƠM TẤM CÔ BẢY',
    address: '97 Đường ĐT743, Thuận An',
    title: 'PHIẾU TÍNH TIỀN',
    itemName: 'Cơm phần, trà đá',
    defaultAmount: 65_000,
  },
  repair: {
    vendorName: 'GARA HOÀNG LONG',
    address: '310 Quốc lộ 51, Long Thành',
    title: 'PHIẾU SỬA CHỮA',
    itemName: 'Vật tư, tiền công',
    defaultAmount: 450_000,
  },
  loading: {
    vendorName: 'BỐC XẾP ĐÔNG NAM',
    address: 'Đường số 6, KCN Sóng Thần',
    title: 'PHIẾU THU',
    itemName: 'Bốc xếp hàng hóa',
    defaultAmount: 300_000,
  },
  other: {
    vendorName: 'DỊCH VỤ PHÚ HƯNG',
    address: '12 Đồng Văn Cống, Cát Lái',
    title: 'BIÊN NHẬN',
    itemName: 'Phí dịch vụ',
    defaultAmount: 50_000,
  },
};

const PAPER_OUTLINE = `M120 90${'l6-6 6 6'.repeat(30)}v620${'l-6 6-6-6'.repeat(30)}z`;

function drawRow(y: number, label: string, value: string): string {
  return `<text x="144" y="${y}">${label}</text><text x="456" y="${y}" text-anchor="end">${value}</text>`;
}

function formatReceiptTime(spentAt: Date | string): string {
  return `${toVietnamDate(spentAt).split('-').reverse().join('/')} ${toVietnamTime(spentAt)}`;
}

/** Returns a photo of a printed receipt. `seed` is a non-negative integer. */
export function createReceiptSvg(
  seed: number,
  { type = 'toll', amount, spentAt }: ReceiptDetails = {},
): string {
  const template = RECEIPT_TEMPLATES[type];
  const amountText = (amount ?? template.defaultAmount).toLocaleString('vi-VN');
  const barcodePattern = repeatMarkup(22, index => `${deriveInteger(seed + index, 1, 5)} `);

  return createPhotoSvg(`
    <rect width="600" height="800" fill="${selectItem(seed, ['#7a5638', '#363b42', '#9a7750', '#4c5a63'])}"/>
    ${repeatMarkup(40, index => `<path d="M0 ${index * 21}q300 ${deriveInteger(seed + index, -22, 22)} 600 -14" fill="none" stroke="#000" stroke-width="${deriveInteger(seed + index, 1, 6)}" opacity="0.08"/>`)}
    <g transform="rotate(${deriveInteger(seed, -4, 4)} 300 400)" font-family="${MONOSPACE_FONT}" font-size="16" fill="#24262b">
      <path d="${PAPER_OUTLINE}" transform="translate(6 10)" fill="#000" opacity="0.5" filter="url(#blur)"/>
      <path d="${PAPER_OUTLINE}" fill="#fbfaf5"/>
      <path d="M120 ${deriveInteger(seed, 330, 450)}l360 16v70l-360-40z" opacity="0.035"/>
      <g text-anchor="middle">
        <text x="300" y="142" font-size="24" font-weight="700">${template.vendorName}</text>
        <text x="300" y="170">${template.address}</text>
        <text x="300" y="238" font-size="27" font-weight="700">${template.title}</text>
        <text x="300" y="266">${spentAt ? formatReceiptTime(spentAt) : 'Liên 2: Giao khách hàng'}</text>
        <text x="300" y="676">Cảm ơn quý khách!</text>
      </g>
      <path d="M144 194h312M144 354h312M144 442h312M144 552h312" stroke="#24262b" stroke-dasharray="6 4"/>
      ${drawRow(306, 'Số phiếu', `00${deriveInteger(seed, 10000, 99999)}`)}
      ${drawRow(332, 'Thu ngân', selectItem(seed, ['Ngọc Lan', 'Văn Hải', 'Thu Thảo']))}
      <g font-weight="700">${drawRow(386, 'Nội dung', 'Thành tiền')}</g>
      ${drawRow(416, template.itemName, amountText)}
      <g font-size="27" font-weight="700">${drawRow(490, 'TỔNG', `${amountText} đ`)}</g>
      ${drawRow(526, 'Tiền mặt', amountText)}
      <path d="M170 608h260" stroke="#24262b" stroke-width="60" stroke-dasharray="${barcodePattern.trim()}"/>
    </g>`);
}
