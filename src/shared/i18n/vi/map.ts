import type { map as english } from '../en/map';

export const map: typeof english = {
  title: 'Bản đồ',
  openMap: 'Mở bản đồ',
  openStop: 'Mở điểm dừng',
  navigate: 'Chỉ đường',
  noNavigationApp: 'Không tìm thấy ứng dụng chỉ đường trên điện thoại này',
  loading: 'Đang chuẩn bị bản đồ',
  loadFailedTitle: 'Không mở được bản đồ',
  loadFailedMessage: 'Hãy kiểm tra điện thoại còn bộ nhớ trống rồi thử lại.',

  zoomIn: 'Phóng to',
  zoomOut: 'Thu nhỏ',
  showOrder: 'Xem tất cả điểm dừng',
  showRegion: 'Xem khu vực xung quanh',
  showRadius: 'Xem bán kính',
  scale: 'Tỷ lệ: {{distance}}',
  scaleKilometres: '{{value, number}}\u00a0km',
  noStreetMap: 'Chưa có bản đồ đường phố ở đây',

  previousStop: 'Điểm trước',
  nextStop: 'Điểm sau',
  stopOfCount: 'Điểm {{stopNumber}}/{{stopCount}} · {{progress}}',
  stopPin: 'Điểm {{stopNumber}}, {{name}}, {{progress}}',
  progress: { completed: 'Hoàn thành', current: 'Hiện tại', upcoming: 'Chưa bắt đầu' },
  typeAndDistance: '{{type}} · cách {{distance}}',
  radius: 'Check-in trong vòng {{radius}}',
  radiusButton: 'Bán kính',

  myPosition: 'Vị trí của tôi',
  positionTime: 'Vị trí của bạn lúc {{time}}',
  noPosition: 'Chưa lấy vị trí của bạn',
  positionFailure: {
    denied: 'Kilopost chưa được dùng vị trí. Bấm để mở cài đặt.',
    services_off: 'Định vị đang tắt. Bấm để mở cài đặt.',
    no_fix: 'Không tìm được vị trí. Hãy ra chỗ thoáng rồi bấm để thử lại.',
  },

  inRangePin: 'Check-in tại điểm {{stopNumber}}, trong phạm vi',
  outOfRangePin: 'Check-in tại điểm {{stopNumber}}, ngoài phạm vi',
  checkedInRange: 'Check-in trong phạm vi',
  checkedOutOfRange: 'Check-in ngoài phạm vi',
  checkInDistance: 'Cách điểm dừng {{distance}} · sai số {{accuracy}}',
  noCheckInTitle: 'Chưa có check-in',
  noCheckInMessage: 'Chưa nhận được check-in tại điểm này.',

  tapToPlace: 'Chạm vào bản đồ để đặt điểm dừng',
  pickedPin: 'Vị trí điểm dừng',
  pickedRadius: 'Bán kính check-in {{radius}}',
  overviewOnlyTitle: 'Bản đồ tổng quan: vị trí chỉ gần đúng',
  overviewOnlyMessage:
    'Để đúng cổng, hãy nhấn giữ vị trí đó trong ứng dụng bản đồ, sao chép tọa độ rồi dán vào điểm dừng.',
};
