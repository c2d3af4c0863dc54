export const connection = {
  noNetwork: 'ಇಂಟರ್ನೆಟ್ ಇಲ್ಲ',
  serverUnreachable: 'Tipahi ಸಿಗುತ್ತಿಲ್ಲ. ಮತ್ತೆ ಕನೆಕ್ಟ್ ಆಗುತ್ತಿದೆ…',
  offlineTitle: 'ಇಂಟರ್ನೆಟ್‌ಗೆ ಕಾಯುತ್ತಿದೆ',
  offlineMessage: 'ಮೊಬೈಲ್ ಡೇಟಾ ಅಥವಾ Wi-Fi ಚೆಕ್ ಮಾಡಿ. ಇಂಟರ್ನೆಟ್ ಬಂದ ತಕ್ಷಣ Tipahi ತೆರೆಯುತ್ತದೆ.',
};
