export const profile = {
  setupTitle: 'अपनी प्रोफ़ाइल बनाएँ',
  name: 'आपका नाम',
  email: 'ईमेल (ज़रूरी नहीं)',
  role: 'आप Tipahi पर क्या करेंगे?',
  roles: {
    rider: { label: 'मुझे राइड चाहिए', description: 'बाइक, ऑटो या कैब बुक करें।' },
    driver: { label: 'मुझे गाड़ी चलानी है', description: 'पूरा किराया आपका। आप राइड बुक भी कर सकते हैं।' },
  },
  vehicleType: 'कौन सी गाड़ी',
  regNumber: 'गाड़ी का नंबर',
  regNumberHint: 'जो नंबर प्लेट पर है, जैसे KA 01 AB 1234।',
  makeModel: 'कंपनी और मॉडल',
  makeModelHints: { bike: 'जैसे Honda Activa।', auto: 'जैसे Bajaj RE।', cab: 'जैसे Maruti Dzire।' },
  licenceNo: 'ड्राइविंग लाइसेंस नंबर',
  approvalNotice: 'आपके ऑनलाइन होने से पहले हम गाड़ी और लाइसेंस चेक करते हैं।',
};
