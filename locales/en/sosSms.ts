/** `sosContact` and `sosOperator` must match the DLT templates that are registered under those keys. */
export const sosSms = {
  sosContact:
    'SOS from {{name}} on a Tipahi ride in {{regNumber}}. Call them, or 112. Live location: {{url}}',
  sosOperator: 'Tipahi SOS from {{name}} in {{regNumber}}. Open Operator in the app. Live location: {{url}}',
  ownText: 'SOS. I need help on a Tipahi ride in {{regNumber}}. Call me, or 112.',
  ownTextWithPosition:
    'SOS. I need help on a Tipahi ride in {{regNumber}}. Call me, or 112. My location at {{time}}: {{url}}',
} as const;
