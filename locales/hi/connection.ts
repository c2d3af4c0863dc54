export const connection = {
  noNetwork: 'इंटरनेट नहीं है',
  serverUnreachable: 'Tipahi से कनेक्शन नहीं है। फिर जोड़ रहे हैं…',
  offlineTitle: 'इंटरनेट का इंतज़ार',
  offlineMessage: 'मोबाइल डेटा या Wi-Fi चेक करें। इंटरनेट आते ही Tipahi खुल जाएगा।',
};
