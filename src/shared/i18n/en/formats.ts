export const formats = {
  number: '{{value, number(maximumFractionDigits: 6)}}',
  money: '{{value, number}}\u00a0₫',
  metres: '{{value}}\u00a0m',
  kilometres: '{{value, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}}\u00a0km',
  monthNames: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  date: '{{day}}\u00a0{{monthName}}',
  dateWithYear: '{{day}}\u00a0{{monthName}} {{year}}',
  day: {
    yesterday: 'Yesterday, {{date}}',
    today: 'Today, {{date}}',
    tomorrow: 'Tomorrow, {{date}}',
  },
  timePhrase: {
    yesterday: 'yesterday at {{time}}',
    today: 'today at {{time}}',
    tomorrow: 'tomorrow at {{time}}',
    otherDay: 'on {{date}} at {{time}}',
  },
};
