export const payment = {
  title: 'पेमेंट',
  methods: { cash: 'कैश', upi: 'UPI', wallet: 'वॉलेट' },
  methodLabel: 'पेमेंट का तरीका',
  unavailable: 'अभी बंद है',
  walletShort: 'वॉलेट में {{amount, rupees}} कम हैं। पैसे डालें या दूसरे तरीके से पेमेंट करें।',
  amountDue: 'देना है',
  paidWith: { cash: 'कैश से पेमेंट हुआ', upi: 'UPI से पेमेंट हुआ', wallet: 'वॉलेट से पेमेंट हुआ' },
  tripSummary: '{{distanceM, distance}} · {{durationS, duration}}',
  payWith: {
    cash: 'ड्राइवर को {{amount, rupees}} दें',
    upi: 'UPI से {{amount, rupees}} दें',
    wallet: 'वॉलेट से {{amount, rupees}} दें',
  },
  retryUpi: 'UPI से फिर कोशिश करें',
  offline: 'इंटरनेट नहीं है। आप फिर भी ड्राइवर को कैश दे सकते हैं।',
  openFailed: 'पेमेंट नहीं खुला। चेक करें कि फ़ोन में UPI ऐप है।',
  stages: {
    upiPending: { title: 'आपके UPI पेमेंट का इंतज़ार', message: 'अपने UPI ऐप में पेमेंट पूरा करें, या दूसरा तरीका चुनें।' },
    upiFailed: {
      title: 'UPI पेमेंट फ़ेल हो गया',
      message: 'फिर कोशिश करें या दूसरे तरीके से दें। देर से हम तक पहुँचा पैसा आपके वॉलेट में जाएगा।',
    },
    cashPending: {
      title: 'ड्राइवर के कन्फ़र्म करने का इंतज़ार',
      message: '{{amount, rupees}} दे दें। आपको यहाँ रुकने की ज़रूरत नहीं।',
    },
    disputed: {
      title: 'ड्राइवर को कैश नहीं मिला',
      message: 'पैसे दे दिए हों, तो “राइड” में यह राइड खोलकर शिकायत करें। नहीं दिए, तो अभी दें।',
    },
  },
  ratingPrompt: '{{name}} के साथ राइड कैसी रही?',
  ratingPromptNoName: 'राइड कैसी रही?',
  ratingThanks: 'रेटिंग के लिए धन्यवाद',
  submitRating: 'रेटिंग भेजें',
  viewReceipt: 'रसीद देखें',
};
