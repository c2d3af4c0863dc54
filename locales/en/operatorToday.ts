export const operatorToday = {
  day: 'Day',
  booked: 'Rides booked',
  completed: 'Completed',
  matchRate: 'Match rate',
  paid: 'Paid by riders',
  money: 'Money',
  totalLabel: '{{label}} ({{itemCount}})',
  refunds: 'Refunds',
  payouts: 'Payouts',
  lostRides: 'Rides not taken',
  onlineNow: 'Drivers online now',
} as const;
