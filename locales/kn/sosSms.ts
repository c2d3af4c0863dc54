/** `sosContact` and `sosOperator` must match the DLT templates that are registered under those keys. */
export const sosSms = {
  sosContact:
    '{{name}} ಅವರಿಂದ SOS. Tipahi ರೈಡ್, ಗಾಡಿ {{regNumber}}. ಅವರಿಗೆ ಅಥವಾ 112 ಗೆ ಕಾಲ್ ಮಾಡಿ. ಲೈವ್ ಲೊಕೇಶನ್: {{url}}',
  sosOperator: 'Tipahi SOS: {{name}}, ಗಾಡಿ {{regNumber}}. ಆ್ಯಪ್ ತೆರೆದು Operator ನೋಡಿ. ಲೈವ್ ಲೊಕೇಶನ್: {{url}}',
  ownText: 'SOS. ನನಗೆ ಸಹಾಯ ಬೇಕು. Tipahi ರೈಡ್, ಗಾಡಿ {{regNumber}}. ನನಗೆ ಅಥವಾ 112 ಗೆ ಕಾಲ್ ಮಾಡಿ.',
  ownTextWithPosition:
    'SOS. ನನಗೆ ಸಹಾಯ ಬೇಕು. Tipahi ರೈಡ್, ಗಾಡಿ {{regNumber}}. ನನಗೆ ಅಥವಾ 112 ಗೆ ಕಾಲ್ ಮಾಡಿ. {{time}} ಗೆ ನನ್ನ ಲೊಕೇಶನ್: {{url}}',
};
