import { formats as english } from '../en/formats';

export const formats: typeof english = {
  // The number patterns are the same; their separators follow the language.
  ...english,
  monthNames: ['1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12'],
  date: '{{day}}/{{monthName}}',
  dateWithYear: '{{day}}/{{monthName}}/{{year}}',
  day: {
    yesterday: 'Hôm qua, {{date}}',
    today: 'Hôm nay, {{date}}',
    tomorrow: 'Ngày mai, {{date}}',
  },
  timePhrase: {
    yesterday: 'lúc {{time}} hôm qua',
    today: 'lúc {{time}} hôm nay',
    tomorrow: 'lúc {{time}} ngày mai',
    otherDay: 'lúc {{time}} ngày {{date}}',
  },
};
