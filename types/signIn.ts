export interface CodeFormModel {
  code: string;
  onChangeCode: (code: string) => void;
  onVerify: (code: string) => void;
  isVerifying: boolean;
  codeError: string | undefined;
  submitError: string | undefined;
  resendDelayS: number;
  onResend: () => void;
  isResending: boolean;
  onChangeNumber: () => void;
}
