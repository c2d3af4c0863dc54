/** Each text must match the DLT template that is registered under its key. */
export const fallbackSms = {
  driverArrived: 'ನಿಮ್ಮ Tipahi ಡ್ರೈವರ್ ಬಂದಿದ್ದಾರೆ. ಪಿಕಪ್ ಹತ್ತಿರ {{regNumber}} ನೋಡಿ.',
  cancelledByDriver: 'Tipahi ಡ್ರೈವರ್ ಕ್ಯಾನ್ಸಲ್ ಮಾಡಿದರು. ಚಾರ್ಜ್ ಇಲ್ಲ. ಮತ್ತೆ ಬುಕ್ ಮಾಡಿ.',
};
