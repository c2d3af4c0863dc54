/** Each text must match the DLT template that is registered under its key. */
export const codeSms = {
  signInCode: '{{code}} आपका Tipahi लॉगिन कोड है। 5 मिनट चलेगा। किसी को न बताएँ।',
  deletionCode: '{{code}} Tipahi डेटा डिलीट करने का कोड है। 5 मिनट चलेगा। किसी को न दें।',
};
