export const dates = {
  months: {
    jan: 'Jan', feb: 'Feb', mar: 'Mar', apr: 'Apr', may: 'May', jun: 'Jun',
    jul: 'Jul', aug: 'Aug', sep: 'Sep', oct: 'Oct', nov: 'Nov', dec: 'Dec',
  },
  weekdays: { mon: 'Mon', tue: 'Tue', wed: 'Wed', thu: 'Thu', fri: 'Fri', sat: 'Sat', sun: 'Sun' },
  today: 'Today',
  yesterday: 'Yesterday',
  timeAm: '{{time}} am',
  timePm: '{{time}} pm',
  date: '{{day}} {{month}} {{year}}',
  weekdayDate: '{{weekday}}, {{day}} {{month}}',
  dateTime: '{{date}}, {{time}}',
} as const;
