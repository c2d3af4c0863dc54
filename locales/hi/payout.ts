export const payout = {
  title: 'पैसे पाने की UPI ID',
  missing: 'ऑनलाइन किराया पाने के लिए जोड़ें',
  notice: 'Tipahi आपका UPI और वॉलेट वाला किराया इस UPI ID पर भेजता है। ध्यान से चेक करें: भेजा हुआ पैसा वापस नहीं आता।',
  upiId: 'UPI ID',
  upiIdHint: 'यह आपके UPI ऐप की प्रोफ़ाइल में मिलेगी।',
  upiIdInvalid: 'name@bank या 9876543210@upi जैसी UPI ID लिखें।',
  saved: 'पैसे {{upiId}} पर भेजे जाएँगे।',
};
