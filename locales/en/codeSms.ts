/** Each text must match the DLT template that is registered under its key. */
export const codeSms = {
  signInCode: '{{code}} is your Tipahi sign-in code. It works for 5 minutes. Do not share it with anyone.',
  deletionCode:
    '{{code}} is your code to delete your Tipahi data. It works for 5 minutes. Do not share it with anyone.',
} as const;
