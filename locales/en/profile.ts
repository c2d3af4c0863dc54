export const profile = {
  setupTitle: 'Set up your profile',
  name: 'Your name',
  email: 'Email (optional)',
  role: 'How will you use Tipahi?',
  roles: {
    rider: { label: 'I want to ride', description: 'Book a bike, auto or cab.' },
    driver: { label: 'I want to drive', description: 'Keep the whole fare. You can book rides too.' },
  },
  vehicleType: 'Vehicle type',
  regNumber: 'Registration number',
  regNumberHint: 'As on your number plate, like KA 01 AB 1234.',
  makeModel: 'Make and model',
  makeModelHints: { bike: 'Like Honda Activa.', auto: 'Like Bajaj RE.', cab: 'Like Maruti Dzire.' },
  licenceNo: 'Driving licence number',
  approvalNotice: 'We check your vehicle and licence before you can go online.',
} as const;
