export const payout = {
  title: 'ಹಣ ಪಡೆಯುವ UPI ID',
  missing: 'ಆನ್‌ಲೈನ್ ಬಾಡಿಗೆ ಪಡೆಯಲು ಸೇರಿಸಿ',
  notice: 'ನಿಮ್ಮ UPI ಮತ್ತು ವಾಲೆಟ್ ಬಾಡಿಗೆಯನ್ನು Tipahi ಈ UPI ID ಗೆ ಕಳಿಸುತ್ತದೆ. ಸರಿಯಾಗಿ ಚೆಕ್ ಮಾಡಿ: ಕಳಿಸಿದ ಹಣ ವಾಪಸ್ ಬರಲ್ಲ.',
  upiId: 'UPI ID',
  upiIdHint: 'ಇದು ನಿಮ್ಮ UPI ಆ್ಯಪ್‌ನ ಪ್ರೊಫೈಲ್‌ನಲ್ಲಿ ಸಿಗುತ್ತದೆ.',
  upiIdInvalid: 'name@bank ಅಥವಾ 9876543210@upi ತರಹ UPI ID ಬರೆಯಿರಿ.',
  saved: 'ಹಣ {{upiId}} ಗೆ ಹೋಗುತ್ತದೆ.',
};
