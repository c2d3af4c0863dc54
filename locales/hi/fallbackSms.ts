/** Each text must match the DLT template that is registered under its key. */
export const fallbackSms = {
  driverArrived: 'आपके Tipahi ड्राइवर आ गए हैं। पिकअप पर {{regNumber}} देखें।',
  cancelledByDriver: 'Tipahi ड्राइवर ने कैंसल किया। कोई चार्ज नहीं। ऐप में फिर बुक करें।',
};
