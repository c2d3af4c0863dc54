export const notifications = {
  title: 'ನೋಟಿಫಿಕೇಶನ್',
  channelName: 'ರೈಡ್ ಅಪ್‌ಡೇಟ್ ಮತ್ತು ಮೆಸೇಜ್',
  emptyTitle: 'ಇನ್ನೂ ನೋಟಿಫಿಕೇಶನ್ ಇಲ್ಲ',
  emptyMessage: 'ನಿಮ್ಮ ರೈಡ್ ಮತ್ತು ಪೇಮೆಂಟ್ ಅಪ್‌ಡೇಟ್ ಇಲ್ಲಿ ಕಾಣುತ್ತವೆ.',
  markAllRead: 'ಎಲ್ಲಾ ಓದಿದ್ದೇನೆ',
  readLabel: '{{title}}. {{body}} {{time}}',
  unreadLabel: 'ಓದಿಲ್ಲ. {{title}}. {{body}} {{time}}',
  permissionMessage: 'ಬೇರೆ ಆ್ಯಪ್ ಬಳಸುವಾಗಲೂ ರೈಡ್ ಅಪ್‌ಡೇಟ್ ಮತ್ತು ಮೆಸೇಜ್ ಬರಲು ನೋಟಿಫಿಕೇಶನ್ ಆನ್ ಮಾಡಿ.',
  turnOn: 'ಆನ್ ಮಾಡಿ',
};
