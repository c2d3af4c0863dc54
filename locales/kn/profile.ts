export const profile = {
  setupTitle: 'ನಿಮ್ಮ ಪ್ರೊಫೈಲ್ ಮಾಡಿ',
  name: 'ನಿಮ್ಮ ಹೆಸರು',
  email: 'ಇಮೇಲ್ (ಬೇಕಿದ್ದರೆ)',
  role: 'Tipahi ಯಲ್ಲಿ ಏನು ಮಾಡುತ್ತೀರಿ?',
  roles: {
    rider: { label: 'ನನಗೆ ರೈಡ್ ಬೇಕು', description: 'ಬೈಕ್, ಆಟೋ ಅಥವಾ ಕ್ಯಾಬ್ ಬುಕ್ ಮಾಡಿ.' },
    driver: { label: 'ನಾನು ಗಾಡಿ ಓಡಿಸುತ್ತೇನೆ', description: 'ಪೂರ್ತಿ ಬಾಡಿಗೆ ನಿಮಗೇ. ರೈಡ್ ಬುಕ್ ಕೂಡ ಮಾಡಬಹುದು.' },
  },
  vehicleType: 'ಯಾವ ಗಾಡಿ',
  regNumber: 'ಗಾಡಿ ನಂಬರ್',
  regNumberHint: 'ನಂಬರ್ ಪ್ಲೇಟ್‌ನಲ್ಲಿ ಇರುವಂತೆ. ಉದಾ: KA 01 AB 1234.',
  makeModel: 'ಕಂಪನಿ ಮತ್ತು ಮಾಡೆಲ್',
  makeModelHints: { bike: 'ಉದಾ: Honda Activa.', auto: 'ಉದಾ: Bajaj RE.', cab: 'ಉದಾ: Maruti Dzire.' },
  licenceNo: 'ಡ್ರೈವಿಂಗ್ ಲೈಸೆನ್ಸ್ ನಂಬರ್',
  approvalNotice: 'ನೀವು ಆನ್‌ಲೈನ್ ಆಗುವ ಮೊದಲು ಗಾಡಿ ಮತ್ತು ಲೈಸೆನ್ಸ್ ಚೆಕ್ ಮಾಡುತ್ತೇವೆ.',
};
