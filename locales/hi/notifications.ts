export const notifications = {
  title: 'नोटिफ़िकेशन',
  channelName: 'राइड अपडेट और मैसेज',
  emptyTitle: 'अभी कोई नोटिफ़िकेशन नहीं',
  emptyMessage: 'आपकी राइड और पेमेंट के अपडेट यहाँ दिखेंगे।',
  markAllRead: 'सब पढ़ लिए',
  readLabel: '{{title}}। {{body}} {{time}}',
  unreadLabel: 'बिना पढ़ा। {{title}}। {{body}} {{time}}',
  permissionMessage: 'दूसरे ऐप चलाते समय राइड अपडेट और मैसेज पाने के लिए नोटिफ़िकेशन चालू करें।',
  turnOn: 'चालू करें',
};
