/** Each text must match the DLT template that is registered under its key. */
export const codeSms = {
  signInCode: '{{code}} Tipahi ಲಾಗಿನ್ ಕೋಡ್. 5 ನಿಮಿಷದೊಳಗೆ ಬಳಸಿ. ಯಾರಿಗೂ ಹೇಳಬೇಡಿ.',
  deletionCode: '{{code}} Tipahi ಡೇಟಾ ಡಿಲೀಟ್ ಕೋಡ್. 5 ನಿಮಿಷದೊಳಗೆ ಬಳಸಿ. ಯಾರಿಗೂ ಹೇಳಬೇಡಿ.',
};
